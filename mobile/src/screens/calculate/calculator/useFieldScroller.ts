import { type RefCallback, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import type { TripField } from '@/domain/tripValidation';
import { spacing } from '@/theme';

export interface FieldScroller {
  attachScrollView: RefCallback<ScrollView>;
  /** For the view at the top of the scrolled content that holds every field. */
  attachContent: RefCallback<View>;
  attachField: (field: TripField) => RefCallback<View>;
  scrollToField: (field: TripField, animated: boolean) => void;
}

function createFieldScroller(): FieldScroller {
  const fieldViews = new Map<TripField, View | null>();
  let scrollView: ScrollView | null = null;
  let contentView: View | null = null;
  return {
    attachScrollView(view) {
      scrollView = view;
    },
    attachContent(view) {
      contentView = view;
    },
    attachField: (field) => (view) => {
      fieldViews.set(field, view);
    },
    scrollToField(field, animated) {
      // On the next frame, once the change that asked for the scroll has been laid out.
      requestAnimationFrame(() => {
        if (!contentView) return;
        fieldViews.get(field)?.measureLayout(contentView, (_left, top) => {
          scrollView?.scrollTo({ y: Math.max(top - spacing.md, 0), animated });
        });
      });
    },
  };
}

export function useFieldScroller(): FieldScroller {
  const [scroller] = useState(createFieldScroller);
  return scroller;
}
