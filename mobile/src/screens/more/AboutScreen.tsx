import type { ReactElement } from 'react';

import { GuideSign } from '@/components/GuideSign';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { SignFigure } from '@/components/SignFigure';
import { useWebPageOpener } from '@/hooks/useWebPageOpener';
import { useServices } from '@/services/services';

import { CREDITS } from './credits';
import type { MoreScreenProps } from './screenProps';
import { SectionHeading } from './SectionHeading';

export function AboutScreen({ navigation }: MoreScreenProps<'About'>): ReactElement {
  const { appInfo } = useServices();
  const openWebPage = useWebPageOpener();
  return (
    <Page title="About" onBack={() => navigation.goBack()}>
      <GuideSign>
        <SignFigure
          lead={`Version ${appInfo.version}`}
          value="Thereby"
          caption="Drive time, arrival and fuel cost."
          aria-label={`Thereby, version ${appInfo.version}`}
        />
      </GuideSign>
      <SectionHeading>Your privacy</SectionHeading>
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title="Stays on your phone"
          detail="Your trip, notes, last two addresses and settings are kept only on this phone and in its backups. There is no account, advertising or tracking."
        />
        <ListRow
          icon="cloud-outline"
          title="Sent to look something up"
          detail="To find a distance, route or nearby place, our server gets the address or position you ask about, and the name of a business you open. It keeps no record of them."
        />
        <ListRow
          icon="location-outline"
          title="Your location"
          detail="Read only when you tap Use my location or use Nearby, never in the background. Your phone draws its maps with Apple Maps or Google Maps, which see the area on screen."
        />
      </ListGroup>
      <SectionHeading>Credits</SectionHeading>
      <ListGroup>
        {CREDITS.map(({ url, ...rowProps }) => (
          <ListRow
            key={url}
            {...rowProps}
            trailingIcon="open-outline"
            onPress={() => openWebPage(url)}
          />
        ))}
      </ListGroup>
    </Page>
  );
}
