import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { getDailyHighlight } from '@/data/highlights/daily';
import { useTranslation } from '@/i18n';
import { deviceSetting } from '@/platform/device-settings';
import { Card, space, Text } from '@/ui';
import { useLiveSteady } from '../live';
import { useToday } from '../use-today';
import { HighlightItem } from './HighlightItem';
import { HighlightSheet } from './HighlightSheet';

const lastShown = deviceSetting(
  'dailyHighlight',
  v.nullable(v.object({ day: v.string(), id: v.string() })),
  null,
);

export function DailyHighlight(): ReactNode {
  const today = useToday();
  return <HighlightOf key={today} day={today} />;
}

function HighlightOf({ day }: { day: string }): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<string | null>(null);
  const highlight = useLiveSteady(getDailyHighlight, day, lastShown.get());
  const id = highlight?.id;
  useEffect(() => {
    if (id) lastShown.set({ day, id });
  }, [day, id]);
  if (!highlight) return null;

  return (
    <Card style={styles.card}>
      <Text variant="label" tone="accent" level={2}>
        {t('highlights.daily')}
      </Text>
      <HighlightItem
        testID="daily-highlight"
        highlight={highlight}
        label={highlight.title}
        onEdit={setEditing}
      />
      {editing && <HighlightSheet id={editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.m, padding: space.l, paddingBottom: space.xs } });
