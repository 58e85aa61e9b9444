// react-native-maps has no browser build.
export { NearbyPlot as NearbyMap } from './nearby-plot';
