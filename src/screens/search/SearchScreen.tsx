import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { SearchResults } from '@/components/search/SearchResults';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <Screen
      header={
        <ScreenHeader variant="tab" title={t('common.search')}>
          <SearchField label={t('search.field')} value={text} onChangeText={setText} />
        </ScreenHeader>
      }
    >
      <SearchResults text={text} />
    </Screen>
  );
}
