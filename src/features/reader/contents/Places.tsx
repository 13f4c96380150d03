import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Target } from '@protocol';
import type { Anchor } from '@/domain/anchor';
import type { PageLabels } from '@/domain/page-labels';
import { Row } from '@/ui';
import { placeCaption } from '../place-caption';
import { targetOf } from '../reading';
import { Hint } from './Hint';

interface PlacesProps {
  /** Undefined while they load. */
  places: Pick<Anchor, 'locator' | 'page' | 'chapter' | 'text'>[] | undefined;
  labels: PageLabels;
  /** Says how the list gets its first entry. */
  empty: string;
  go(target: Target): void;
}

/** Bookmarks, or the places that were left, each with its first words. */
export function Places({ places, labels, empty, go }: PlacesProps): ReactNode {
  return (
    <FlatList
      data={places}
      ListEmptyComponent={places && <Hint>{empty}</Hint>}
      renderItem={({ item }) => (
        <Row
          label={placeCaption(labels, item.page, item.chapter)}
          detail={item.text.replace(/\s+/g, ' ') || undefined}
          onPress={() => go(targetOf(item))}
        />
      )}
    />
  );
}
