import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { GuideSign } from '@/components/GuideSign';
import { Page } from '@/components/Page';

import type { MoreScreenProps } from '../screenProps';
import { SectionHeading } from '../SectionHeading';
import { TopicCard } from '../TopicCard';
import { GUIDE_IDS } from './guide';
import { GuideBars } from './GuideBars';
import { GuideTable } from './GuideTable';
import { useGuides } from './useGuides';

/** Keeps each number on the same line as the unit after it. */
function insertNonBreakingSpaces(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

export function GuideScreen({ navigation, route }: MoreScreenProps<'Guide'>): ReactElement {
  const guides = useGuides();
  const { guideId } = route.params;
  const { title, ruleOfThumb, sections } = guides[guideId];
  const nextGuideId = GUIDE_IDS[GUIDE_IDS.indexOf(guideId) + 1] ?? GUIDE_IDS[0];
  return (
    <Page title="Blog" onBack={() => navigation.goBack()}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <GuideSign size="small">
        <AppText variant="label" color="onSign">
          Rule of thumb
        </AppText>
        <AppText variant="value" color="onSign">
          {insertNonBreakingSpaces(ruleOfThumb)}
        </AppText>
      </GuideSign>
      {sections.map(({ heading, paragraphs, table, bars }) => (
        <Fragment key={heading}>
          <SectionHeading>{heading}</SectionHeading>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="label">
              {insertNonBreakingSpaces(paragraph)}
            </AppText>
          ))}
          {table && <GuideTable {...table} />}
          {bars && <GuideBars bars={bars} />}
        </Fragment>
      ))}
      <SectionHeading>Read next</SectionHeading>
      <TopicCard
        {...guides[nextGuideId]}
        onPress={() => navigation.replace('Guide', { guideId: nextGuideId })}
      />
    </Page>
  );
}
