import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useWebPageOpener } from '@/hooks/useWebPageOpener';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function MapDataCredit(): ReactElement {
  const openWebPage = useWebPageOpener();
  return (
    <Touchable role="link" onPress={() => openWebPage(COPYRIGHT_URL)}>
      <AppText variant="hint" color="hint" centered>
        Data © OpenStreetMap contributors
      </AppText>
    </Touchable>
  );
}
