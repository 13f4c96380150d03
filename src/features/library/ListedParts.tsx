/** What a book has in every kind of list. */
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { ListedBook } from '@/data/library/lists';
import { useTranslation } from '@/i18n';
import { Icon, IconButton, Touchable } from '@/ui';
import { openListed } from '../open-listed';

export interface ListedProps {
  book: ListedBook;
  onMenu(bookId: string): void;
  /** While books are being selected: whether this one is, and the way to change that. */
  selected?: boolean;
  onToggle?(bookId: string): void;
}

type Styled = ListedProps & { style?: ViewStyle };

export function BookButton({
  book,
  onMenu,
  selected,
  onToggle,
  style,
  children,
}: Styled & { children: ReactNode }): ReactNode {
  return (
    <Touchable
      testID="book"
      feedback="fade"
      {...(onToggle && { role: 'checkbox', 'aria-checked': Boolean(selected) })}
      onPress={() => (onToggle ? onToggle(book.id) : openListed(book))}
      onMenu={() => onMenu(book.id)}
      style={style}
    >
      {children}
    </Touchable>
  );
}

/** The button of its menu, or its tick while books are being selected. */
export function MenuOrTick({ book, onMenu, selected, onToggle, style }: Styled): ReactNode {
  const { t } = useTranslation();
  if (onToggle)
    return <Icon glyph={selected ? CircleCheck : Circle} size={20} tone={selected ? 'accent' : 'quiet'} />;
  return (
    <IconButton
      glyph={Ellipsis}
      tone="quiet"
      label={t('library.menu.open', { title: book.title })}
      onPress={() => onMenu(book.id)}
      style={style}
    />
  );
}
