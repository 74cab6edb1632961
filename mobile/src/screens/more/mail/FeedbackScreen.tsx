import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FieldHint } from '@/components/fields/FieldHint';
import { LengthCounter } from '@/components/fields/LengthCounter';
import { TextField } from '@/components/fields/TextField';
import { Page } from '@/components/Page';
import { MAX_MESSAGE_LENGTH } from '@/domain/feedback';
import { useCloseGuard } from '@/hooks/useCloseGuard';
import { useServices } from '@/services/services';

import type { MoreScreenProps } from '../screenProps';
import { MailActions } from './MailActions';
import { useFeedbackForm } from './useFeedbackForm';

export function FeedbackScreen({ navigation }: MoreScreenProps<'Feedback'>): ReactElement {
  const { contactEmail } = useServices().appInfo;
  const { message, replyAddress, canOpenMail, hasUnsentMessage, sendMessage, copyMessage } =
    useFeedbackForm();
  const { isConfirming, cancelClose, closeEditor } = useCloseGuard(hasUnsentMessage);
  return (
    <Page title="Feedback" onBack={() => navigation.goBack()}>
      <Card variant="form">
        <TextField
          {...message}
          label="Message"
          placeholder="What went wrong, or what would help?"
          multiline
          accessory={<LengthCounter length={message.value.length} maxLength={MAX_MESSAGE_LENGTH} />}
        />
        <TextField
          {...replyAddress}
          label="Reply address"
          accessory={
            <AppText variant="hint" color="hint">
              Optional
            </AppText>
          }
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FieldHint>
          Goes to {contactEmail} with the app’s version. Nothing about your trips is added.
        </FieldHint>
      </Card>
      <MailActions
        canOpenMail={canOpenMail}
        copiedItem="message"
        onOpenMail={() => void sendMessage()}
        onCopy={() => void copyMessage()}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard your message?"
          message="It hasn’t been sent."
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          onConfirm={closeEditor}
          onCancel={cancelClose}
        />
      )}
    </Page>
  );
}
