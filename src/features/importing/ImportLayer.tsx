import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileDown from 'lucide-react-native/icons/file-down';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { watchIncomingFiles } from '@/platform/incoming-files';
import { Banner, Floating, Icon, makeStyles, ProgressBar, radius, space, Text } from '@/ui';
import { useStore } from '../live';
import { refusalText } from '../refusal-text';
import { sweepFiles } from './file-lock';
import { PasswordSheet } from './PasswordSheet';
import { importFiles, useImports } from './queue';

const SWEEP_DELAY_MS = 4000;

export function ImportLayer(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const store = useStore();
  const { done, total, failures, locked } = useImports();
  const [hovering, setHovering] = useState(false);
  const progress = t('importing.progress', { number: done + 1, total });

  useEffect(
    () => watchIncomingFiles({ receive: (files) => importFiles(store, files), hover: setHovering }),
    [store],
  );
  useEffect(() => {
    const timer = setTimeout(() => sweepFiles(store), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store]);

  return (
    <>
      <Floating>
        {failures.length > 0 && (
          <Banner
            floating
            problem
            testID="import-error"
            glyph={CircleAlert}
            title={t('importing.failed', { count: failures.length })}
            onDismiss={() => useImports.setState({ failures: [] })}
          >
            <ScrollView tabIndex={0} style={styles.failures}>
              {failures.map(({ name, failure }, index) => (
                <View key={index} style={styles.failure}>
                  <Text variant="label" numberOfLines={1}>
                    {name}
                  </Text>
                  <Text variant="small" tone="quiet">
                    {refusalText(failure)}
                  </Text>
                </View>
              ))}
            </ScrollView>
          </Banner>
        )}
        {total > 0 && (
          <Banner floating testID="import-progress" glyph={FileDown} title={progress}>
            <ProgressBar label={progress} share={(done + 0.5) / total} />
          </Banner>
        )}
      </Floating>
      {locked[0] && <PasswordSheet key={locked[0].name} {...locked[0]} />}
      {hovering && (
        <View style={[StyleSheet.absoluteFill, styles.drop]}>
          <Icon glyph={FileDown} size={48} tone="accent" />
          <Text variant="title">{t('importing.drop')}</Text>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  failures: { maxHeight: 220 },
  failure: { paddingVertical: space.xs },
  drop: {
    margin: space.m,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.accent,
    backgroundColor: `${palette.paper}f0`,
    pointerEvents: 'none',
  },
}));
