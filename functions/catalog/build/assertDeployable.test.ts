import { assertDeployable } from './assertDeployable';

test('rejects the core tier and names the flag that allows it', () => {
  expect(() => assertDeployable('core', {})).toThrow('CATALOG_ALLOW_CORE=1');
});

test('accepts the core tier with CATALOG_ALLOW_CORE', () => {
  expect(() => assertDeployable('core', { CATALOG_ALLOW_CORE: '1' })).not.toThrow();
});

test('accepts the extended tier', () => {
  expect(() => assertDeployable('extended', {})).not.toThrow();
});
