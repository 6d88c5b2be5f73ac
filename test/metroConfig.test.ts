import metroConfig from '../metro.config';

test('Metro inlines requires, on which startupModules.test.tsx relies', async () => {
  const { transform } = await metroConfig.transformer.getTransformOptions();

  expect(transform.inlineRequires).toBe(true);
});
