import type { BusinessInfo, Place } from '@thereby/contract';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { toWebLink } from '@/domain/businessLinks';
import { useWebPageOpener } from '@/hooks/useWebPageOpener';

interface ContactListProps {
  place: Place;
  business: BusinessInfo | undefined;
  phone: string | undefined;
  /** Undefined when `phone` cannot be dialled. */
  onCall: (() => void) | undefined;
}

export function ContactList({ place, business, phone, onCall }: ContactListProps): ReactElement {
  const openWebPage = useWebPageOpener();
  const address = business?.address || place.address;
  const website = toWebLink(business?.website ?? '');
  const reviewPage = toWebLink(business?.pageUrl ?? '');
  return (
    <ListGroup>
      <ListRow
        icon="location-outline"
        title={address || `${place.lat.toFixed(5)}, ${place.lon.toFixed(5)}`}
        detail={address ? 'Address' : 'No street address listed'}
      />
      {phone ? <ListRow icon="call-outline" title={phone} detail="Phone" onPress={onCall} /> : null}
      {website && (
        <ListRow
          icon="globe-outline"
          title={website.siteName}
          detail="Website"
          trailingIcon="open-outline"
          onPress={() => openWebPage(website.url)}
        />
      )}
      {reviewPage && (
        <ListRow
          icon="chatbubble-ellipses-outline"
          title="Read or write reviews"
          detail={`Opens ${reviewPage.siteName}`}
          trailingIcon="open-outline"
          onPress={() => openWebPage(reviewPage.url)}
        />
      )}
    </ListGroup>
  );
}
