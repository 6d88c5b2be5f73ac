import { render, screen } from '@testing-library/react-native';
import { ActivityIndicator, Pressable, Switch, TextInput } from 'react-native';
import { listScreens } from '../../src/root/features';
import { findViolations } from './findViolations';
import { launchSeededApp } from './launchSeededApp';
import { followPath, PATH_BY_ROUTE, PATH_BY_SHEET_OR_STEP } from './navigationPaths';

describe('the app', () => {
  let app: Awaited<ReturnType<typeof launchSeededApp>>;
  beforeEach(async () => void (app = await launchSeededApp()));
  afterEach(() => app.stopReceiver());

  test.each([...listScreens('tabScreens'), ...listScreens('flowScreens')])(
    'gives every control of the route %s a role and a label',
    async (routeName, component) => {
      expect(Object.keys(PATH_BY_ROUTE)).toContain(routeName);

      await followPath(PATH_BY_ROUTE[routeName]);

      expect(screen.UNSAFE_queryAllByType(component)).not.toHaveLength(0);
      expect(findViolations()).toEqual([]);
    },
  );

  test.each(Object.entries(PATH_BY_SHEET_OR_STEP))('gives every control of %s a role and a label', async (_, path) => {
    await followPath(path);

    expect(findViolations()).toEqual([]);
  });
});

describe('findViolations', () => {
  test.each([
    { expected: 'has no label', element: <Pressable role="button" /> },
    { expected: 'has no role', element: <Pressable aria-label="Save" /> },
    { expected: 'TextInput has no label', element: <TextInput placeholder="Name" /> },
    { expected: 'Switch drops aria-label', element: <Switch aria-label="Photos" /> },
    { expected: 'ActivityIndicator drops aria-label', element: <ActivityIndicator aria-label="Loading" /> },
    {
      expected: 'is inside another accessibility element',
      element: (
        <Pressable role="button" aria-label="Ann">
          <Switch accessibilityLabel="Reminder" />
        </Pressable>
      ),
    },
  ])('reports $expected', ({ expected, element }) => {
    render(element);

    expect(findViolations()).toEqual([expect.stringContaining(expected)]);
  });
});
