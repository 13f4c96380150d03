import BookOpen from 'lucide-react-native/icons/book-open';
import { Component, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { messageOf } from '@/domain/error-message';
import { useTranslation } from '@/i18n';
import type { DatabaseUnavailableError } from '@/platform/database';
import { Button, EmptyState, usePalette } from '@/ui';

export type Cause =
  Exclude<DatabaseUnavailableError['reason'], 'damaged'> | 'storageFull' | 'notOpened' | 'crash';

function Notice(props: { title: string; message: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView role="main" contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState glyph={BookOpen} {...props} />
    </ScrollView>
  );
}

interface TroubleProps {
  cause: Cause;
  /** The words of an error that the app has none of its own for. */
  detail?: string;
  onAction(): void;
}

/** Fills the window when the app can't go on, with the cause and a way back. */
export function Trouble({ cause, detail, onAction }: TroubleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice title={t(`shell.${cause}.title`)} message={t(`shell.${cause}.body`, { detail })}>
      <Button kind="primary" label={t(`shell.${cause}.action`)} onPress={onAction} />
    </Notice>
  );
}

export function Rebuilding(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice title={t('shell.rebuilding.title')} message={t('shell.rebuilding.body')}>
      <ActivityIndicator color={usePalette().accent} aria-label={t('common.loading')} />
    </Notice>
  );
}

interface BoundaryProps {
  /** `recovered` is true once the reader has come back from a crash. */
  children(recovered: boolean): ReactNode;
}

export class CrashBoundary extends Component<BoundaryProps, { crash: string | null; recovered: boolean }> {
  override state = { crash: null, recovered: false };

  static getDerivedStateFromError(error: unknown): object {
    return { crash: messageOf(error) };
  }

  override render(): ReactNode {
    const { crash, recovered } = this.state;
    if (crash === null) return this.props.children(recovered);
    return (
      <Trouble
        cause="crash"
        detail={crash}
        onAction={() => this.setState({ crash: null, recovered: true })}
      />
    );
  }
}
