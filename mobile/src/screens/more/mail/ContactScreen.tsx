import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { useServices } from '@/services/services';

import type { MoreScreenProps } from '../screenProps';
import { MailActions } from './MailActions';
import { useContactMail } from './useContactMail';

export function ContactScreen({ navigation }: MoreScreenProps<'Contact'>): ReactElement {
  const { contactEmail, version } = useServices().appInfo;
  const { canOpenMail, openComposer, copyToClipboard } = useContactMail();
  return (
    <Page title="Contact" onBack={() => navigation.goBack()}>
      <Card>
        <AppText variant="value" selectable>
          {contactEmail}
        </AppText>
        <AppText color="label">
          Write to us with any question about Thereby or your privacy. If a time or cost looks
          wrong, include the numbers you entered so we can check it.
        </AppText>
      </Card>
      <MailActions
        canOpenMail={canOpenMail}
        copiedItem="address"
        onOpenMail={() => void openComposer({ subject: `Thereby ${version}`, body: '' })}
        onCopy={() => void copyToClipboard(contactEmail, 'Address copied.')}
      />
    </Page>
  );
}
