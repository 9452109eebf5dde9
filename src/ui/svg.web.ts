// A browser draws these itself. react-native-svg would wrap each in a class that listens for touches.
export const Circle = 'circle';
export const Line = 'line';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
