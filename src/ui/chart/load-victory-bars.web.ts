import type { Bars } from './bar-shape';

/** Rejects without WebGL, where Skia would throw as it draws. */
export async function loadVictoryBars(): Promise<Bars> {
  const probe = document.createElement('canvas').getContext('webgl2');
  if (!probe) throw new Error('This browser has no WebGL.');
  probe.getExtension('WEBGL_lose_context')?.loseContext();

  // Skia's modules take hold of CanvasKit as they are imported, so it must be there first.
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
  return (await import('./victory-bars')).VictoryBars;
}
