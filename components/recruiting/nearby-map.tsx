import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Position } from '@/contract/shapes';

import { useTheme } from '../theme';
import { type NearbyMapProps, NearbyPlot, useMapStyles } from './nearby-plot';

/** The degrees of latitude that show a circle with a radius of one kilometre, and a margin. */
const DEGREES_A_KM = 0.02;

const coordinateOf = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

function GoogleMap({ centre, radiusKm, cleaners }: NearbyMapProps): ReactElement {
  const { t } = useTranslation();
  const { color } = useTheme();
  const span = radiusKm * DEGREES_A_KM;
  return (
    <View style={useMapStyles().frame}>
      <MapView
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={t('recruiting.search.map')}
        region={{ ...coordinateOf(centre), latitudeDelta: span, longitudeDelta: span }}
        // A drag belongs to the list that the map is part of.
        scrollEnabled={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={coordinateOf(centre)}
          radius={radiusKm * 1000}
          strokeColor={color.link}
          strokeWidth={2}
        />
        <Marker coordinate={coordinateOf(centre)} />
        {cleaners.map((cleaner) => (
          <Marker
            key={cleaner.id}
            coordinate={coordinateOf(cleaner)}
            title={cleaner.name ?? undefined}
            pinColor={color.primary}
          />
        ))}
      </MapView>
    </View>
  );
}

/** Google's map ends an Android app that was built without a key, so such a build draws the plot. */
export function NearbyMap(map: NearbyMapProps): ReactElement {
  return Constants.expoConfig?.extra?.hasMapsKey ? <GoogleMap {...map} /> : <NearbyPlot {...map} />;
}
