import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppNavigation, type AppNavigation, type ScreenProps } from '../../navigation/screens';
import { KeypadHeader } from './KeypadHeader';
import { RouteKeypad } from './RouteKeypad';
import { SearchBody } from './SearchBody';
import { SearchHeader } from './SearchHeader';
import type { SearchResult } from './searchResult';

const ROUTE_KINDS = ['busRoute', 'coachRoute'] as const;
const ALL_KINDS = ['station', ...ROUTE_KINDS, 'busStop', 'bikeStation'] as const;

function openResult(navigation: AppNavigation, { kind, id }: SearchResult): void {
  switch (kind) {
    case 'station':
      return navigation.navigate('RailBoard', { stopId: id });
    case 'busRoute':
    case 'coachRoute':
      return navigation.navigate('BusRoute', { routeId: id });
    case 'busStop':
      return navigation.navigate('BusStop', { stopId: id });
    case 'bikeStation':
      return navigation.navigate('BikeStation', { stationId: id });
  }
}

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mode = route.params?.mode;
  const [text, setText] = useState('');
  // The field's first value. It must not follow `text`, or a Zhuyin composition would end.
  const [carriedText, setCarriedText] = useState('');
  const select = (result: SearchResult): void => openResult(navigation, result);

  if (mode === 'keypad') {
    return (
      <Screen header={<KeypadHeader text={text} onClear={() => setText('')} />}>
        <View style={styles.fill}>
          <SearchBody
            text={text}
            kinds={ROUTE_KINDS}
            hint={t('search.keypad.hint')}
            onSelect={select}
          />
        </View>
        <RouteKeypad
          text={text}
          onChangeText={setText}
          onUseText={() => {
            setCarriedText(text);
            navigation.setParams({ mode: undefined });
          }}
        />
      </Screen>
    );
  }
  const isBikeSearch = mode === 'bikes';
  return (
    <Screen
      header={
        <SearchHeader
          placeholder={t(isBikeSearch ? 'search.bikePlaceholder' : 'search.placeholder')}
          defaultValue={carriedText}
          onChangeText={setText}
        >
          {!isBikeSearch && (
            <IconButton
              icon={Grid3x3}
              color="primary"
              label={t('search.keypad.open')}
              onPress={() => navigation.setParams({ mode: 'keypad' })}
            />
          )}
        </SearchHeader>
      }
    >
      <SearchBody
        text={text}
        kinds={isBikeSearch ? ['bikeStation'] : ALL_KINDS}
        onSelect={select}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
