import './platform/zod-config';
import 'expo-router/entry';
