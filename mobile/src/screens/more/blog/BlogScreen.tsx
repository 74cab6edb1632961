import type { ReactElement } from 'react';

import { Page } from '@/components/Page';

import type { MoreScreenProps } from '../screenProps';
import { TopicCard } from '../TopicCard';
import { GUIDE_IDS } from './guide';
import { useGuides } from './useGuides';

export function BlogScreen({ navigation }: MoreScreenProps<'Blog'>): ReactElement {
  const guides = useGuides();
  return (
    <Page title="Blog" onBack={() => navigation.goBack()}>
      {GUIDE_IDS.map((guideId) => (
        <TopicCard
          key={guideId}
          {...guides[guideId]}
          onPress={() => navigation.navigate('Guide', { guideId })}
        />
      ))}
    </Page>
  );
}
