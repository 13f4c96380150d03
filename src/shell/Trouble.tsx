import BookOpen from 'lucide-react-native/icons/book-open';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTranslation } from '@/i18n';
import type { DatabaseUnavailableError } from '@/platform/database';
import { Button, EmptyState } from '@/ui';

export type Cause = DatabaseUnavailableError['reason'] | 'storageFull' | 'crash';

/** Fills the window when the app can't go on, with the cause and a way back. */
export function Trouble({ cause, onAction }: { cause: Cause; onAction(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView role="main" contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState glyph={BookOpen} title={t(`shell.${cause}.title`)} message={t(`shell.${cause}.body`)}>
        <Button kind="primary" label={t(`shell.${cause}.action`)} onPress={onAction} />
      </EmptyState>
    </ScrollView>
  );
}

interface BoundaryProps {
  /** `recovered` is true once the reader has come back from a crash. */
  children(recovered: boolean): ReactNode;
}

export class CrashBoundary extends Component<BoundaryProps, { crashed: boolean; recovered: boolean }> {
  override state = { crashed: false, recovered: false };

  static getDerivedStateFromError(): object {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children(this.state.recovered);
    return <Trouble cause="crash" onAction={() => this.setState({ crashed: false, recovered: true })} />;
  }
}
