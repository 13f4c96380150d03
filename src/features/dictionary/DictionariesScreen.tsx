import BookA from 'lucide-react-native/icons/book-a';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { AddedDictionary } from '@/domain/dictionary/added-dictionary';
import { languageName, LANGUAGES } from '@/domain/languages';
import { useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { Card, ChoiceSheet, Confirm, Row, Screen, space } from '@/ui';
import { reportFailedSave } from '../live';
import { navigation } from '../routes';
import { AddDictionary } from './AddDictionary';
import { addedDictionaries, removeDictionary, setLanguage } from './added';

export function DictionariesRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      glyph={BookA}
      label={t('dictionary.title')}
      opens
      onPress={() => navigation.navigate('Dictionaries')}
    />
  );
}

function AddedCard({
  dictionary: { id, name, language, words },
}: {
  dictionary: AddedDictionary;
}): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'language' | 'removal' | null>(null);
  const label = (code: string | null) => (code ? languageName(code) : t('dictionary.anyLanguage'));
  return (
    <Card role="group" aria-label={name}>
      <Row glyph={BookA} label={name} detail={t('dictionary.entries', { count: words })} />
      <Row
        label={t('dictionary.usedFor')}
        value={label(language)}
        opens
        onPress={() => setOpen('language')}
      />
      <Row label={t('dictionary.remove')} tone="danger" onPress={() => setOpen('removal')} />
      {open === 'language' && (
        <ChoiceSheet
          title={t('dictionary.usedFor')}
          options={[null, ...LANGUAGES].map((value) => ({ value, label: label(value) }))}
          value={language}
          onChange={(value) => setLanguage(id, value)}
          onClose={() => setOpen(null)}
        />
      )}
      {open === 'removal' && (
        <Confirm
          title={t('dictionary.removeTitle', { name })}
          message={t('dictionary.removeHelp')}
          action={t('dictionary.remove')}
          onConfirm={() => void removeDictionary(id).catch(reportFailedSave)}
          onCancel={() => setOpen(null)}
        />
      )}
    </Card>
  );
}

export function DictionariesScreen(): ReactNode {
  const { t } = useTranslation();
  const added = useDeviceSetting(addedDictionaries);
  return (
    <Screen title={t('dictionary.title')}>
      <Card>
        <Row glyph={BookA} label={t('dictionary.builtIn')} detail={t('dictionary.credit')} />
      </Card>
      {added.map((dictionary) => (
        <AddedCard key={dictionary.id} dictionary={dictionary} />
      ))}
      <View style={{ gap: space.m }}>
        <AddDictionary kind="primary" />
      </View>
    </Screen>
  );
}
