import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { getReport } from '@/data/stats/totals';
import { periodOf, type PeriodUnit } from '@/domain/period';
import { useFormat, useTranslation } from '@/i18n';
import { Button, EmptyState, Screen } from '@/ui';
import { useLiveSteady } from '../live';
import { openTab } from '../routes';
import { useToday } from '../use-today';
import { AttentionCard } from './AttentionCard';
import { CalendarCard } from './CalendarCard';
import { Columns } from './Columns';
import { FinishedBooks } from './FinishedBooks';
import { GoalCard } from './GoalCard';
import { HoursCard } from './HoursCard';
import { PagesCard } from './PagesCard';
import { PeriodPicker } from './PeriodPicker';
import { StreakCard } from './StreakCard';
import { TotalsRow } from './TotalsRow';
import { YearGoalCard } from './YearGoalCard';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const { weekStart } = useFormat();
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [steps, setSteps] = useState(0);
  const report = useLiveSteady(getReport, periodOf(unit, today, weekStart, steps), weekStart);

  return (
    <Screen tab title={t('shell.stats')} width="page">
      <Columns>
        <StreakCard today={today} />
        <GoalCard today={today} />
      </Columns>
      {report && (
        <>
          <PeriodPicker
            unit={unit}
            period={report.period}
            hasEarlier={report.firstDay !== null && report.firstDay < report.period.first}
            hasLater={steps < 0}
            onUnit={(next) => {
              setUnit(next);
              setSteps(0);
            }}
            onStep={(step) => setSteps(steps + step)}
          />
          <TotalsRow report={report} />
          {report.period.unit === 'year' && <YearGoalCard finished={report.finished.length} />}
          {report.firstDay === null ? (
            <EmptyState glyph={ChartColumn} title={t('stats.empty.title')} message={t('stats.empty.body')}>
              <Button kind="primary" label={t('stats.empty.action')} onPress={() => openTab('Library')} />
            </EmptyState>
          ) : (
            <>
              <PagesCard report={report} today={today} />
              <Columns stacked={report.period.unit !== 'month'}>
                <CalendarCard report={report} today={today} />
                <HoursCard hours={report.hours} />
              </Columns>
              <AttentionCard until={report.period.last < today ? report.period.last : today} />
              <FinishedBooks books={report.finished} period={report.period} />
            </>
          )}
        </>
      )}
    </Screen>
  );
}
