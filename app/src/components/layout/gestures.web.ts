// Browsers scroll lists themselves, so the gesture library would only add to the download.
export { Fragment as GestureRoot } from 'react';
export { FlatList } from 'react-native';
