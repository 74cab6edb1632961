import { type ReactElement, useState } from 'react';
import { Image, ScrollView } from 'react-native';

import { toWebLink } from '@/domain/businessLinks';
import { createStyleHook, radius, spacing } from '@/theme';

const PHOTO_SIZE = { width: 240, height: 160 };
const MAX_PHOTO_COUNT = 10;

interface PhotoStripProps {
  businessName: string;
  urls: readonly string[];
}

/** A photo that fails to load is left out. */
export function PhotoStrip({ businessName, urls }: PhotoStripProps): ReactElement | null {
  const styles = useStyles();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const webUrls = new Set(urls.flatMap((url) => toWebLink(url)?.url ?? []));
  const shownUrls = [...webUrls]
    .slice(0, MAX_PHOTO_COUNT)
    .filter((url) => !failedUrls.includes(url));
  if (shownUrls.length === 0) return null;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.photos}
    >
      {shownUrls.map((uri, index) => (
        <Image
          key={uri}
          accessible
          source={{ uri }}
          style={styles.photo}
          aria-label={`Photo ${index + 1} of ${businessName}`}
          onError={() => setFailedUrls((previous) => [...previous, uri])}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  photos: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  photo: {
    ...PHOTO_SIZE,
    flexGrow: 1,
    borderRadius: radius.card,
    backgroundColor: colors.hairline,
  },
}));
