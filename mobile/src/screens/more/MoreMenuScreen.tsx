import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { SPEED_LABELS } from '@/domain/units';
import { useAppSelector } from '@/hooks/useAppStore';
import { useTextSharing } from '@/hooks/useTextSharing';
import { useServices } from '@/services/services';
import { selectSettings } from '@/store/defaultsSlice';

import type { MoreScreenProps } from './screenProps';
import { UNIT_TITLES } from './unitTitles';

const SHARE_MESSAGE =
  'I plan road trips with Thereby. It works out the drive time, the arrival in both time zones and the fuel cost.';

export function MoreMenuScreen({ navigation }: MoreScreenProps<'MoreMenu'>): ReactElement {
  const { version, appUrl, contactEmail } = useServices().appInfo;
  const { defaultUnit, defaultIncrement } = useAppSelector(selectSettings);
  const shareText = useTextSharing();
  return (
    <Page title="More">
      <ListGroup>
        <ListRow
          icon="calculator-outline"
          title="More calculators"
          detail="Departure, fill-up and cost split"
          onPress={() => navigation.navigate('CalculatorList')}
        />
        <ListRow
          icon="book-outline"
          title="Blog"
          detail="Short guides for long drives"
          onPress={() => navigation.navigate('Blog')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="settings-outline"
          title="Settings"
          detail={`${UNIT_TITLES[defaultUnit]} · chart steps of ${defaultIncrement} ${SPEED_LABELS[defaultUnit]}`}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="heart-outline"
          title="Share app"
          detail="Tell a fellow driver"
          trailingIcon="share-outline"
          onPress={() => shareText(appUrl ? `${SHARE_MESSAGE}\n${appUrl}` : SHARE_MESSAGE)}
        />
        <ListRow
          icon="chatbubble-ellipses-outline"
          title="Feedback"
          detail="Send us a problem or an idea"
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon="mail-outline"
          title="Contact"
          detail={contactEmail}
          onPress={() => navigation.navigate('Contact')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About"
          detail={`Version ${version}, privacy and credits`}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Page>
  );
}
