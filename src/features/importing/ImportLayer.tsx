import FileDown from 'lucide-react-native/icons/file-down';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { watchIncomingFiles } from '@/platform/incoming-files';
import { Banner, Floating, Icon, makeStyles, ProgressBar, radius, space, Text } from '@/ui';
import { useStore } from '../live';
import { navigation, useRouteName } from '../routes';
import { EditionSheet } from './EditionSheet';
import { NotAddedBanner } from './NotAddedBanner';
import { PasswordSheet } from './PasswordSheet';
import { useQuestions } from './questions';
import { beginImports, dismissNotAdded, importFiles, useImports } from './queue';

export function ImportLayer(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const store = useStore();
  const { done, total, notAdded } = useImports();
  const { questions, paused } = useQuestions();
  const question = paused ? undefined : questions[0];
  const [hovering, setHovering] = useState(false);
  const progress = t('importing.progress', { number: done + 1, total });

  // The list of refusals would lie over the page of a book that is opened.
  const isReading = useRouteName() === 'Reader';
  useEffect(() => void (isReading && dismissNotAdded(store)), [isReading, store]);
  useEffect(() => beginImports(store), [store]);
  useEffect(
    () =>
      watchIncomingFiles({
        receive: (files) => importFiles(store, files),
        hover: setHovering,
        startFocus: () => navigation.navigate('Focus'),
      }),
    [store],
  );

  return (
    <>
      <Floating>
        {notAdded.length > 0 && !question && <NotAddedBanner notAdded={notAdded} />}
        {total > 0 && !question && (
          <Banner floating testID="import-progress" glyph={FileDown} title={progress}>
            <ProgressBar label={progress} share={(done + 0.5) / total} />
          </Banner>
        )}
      </Floating>
      {question?.kind === 'password' && (
        <PasswordSheet
          key={question.id}
          name={question.fileName}
          wrong={question.wrong}
          answer={(password) => question.answer(password === null ? null : { password })}
        />
      )}
      {question?.kind === 'edition' && (
        <EditionSheet
          key={question.id}
          question={question}
          waiting={questions.filter(({ kind }) => kind === 'edition')}
        />
      )}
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
