/** Rejects without WebGL, where Skia would throw as it draws. */
export async function startSkia(): Promise<void> {
  const probe = document.createElement('canvas').getContext('webgl2');
  if (!probe) throw new Error('This browser has no WebGL.');
  probe.getExtension('WEBGL_lose_context')?.loseContext();

  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
}
