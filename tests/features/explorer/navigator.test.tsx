import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildObject } from '../../../dev/fakeApi/records';
import { dropRequest } from '../../support/fakeServer';
import { fillField, flushUpdates, pressButton, pressControl } from '../../support/renderApp';
import { getRenderedCodes, renderExplorer, SITE } from './support';

const ANIMATION_DURATION_MS = 500;

async function runTileAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}

async function firePanGesture(testId, translation) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { translationX: 0 },
      translation,
      translation,
      translation,
    ]),
  );
  await flushUpdates();
  await flushUpdates(ANIMATION_DURATION_MS);
}

function dragSiteTile(translationX, translationY) {
  return firePanGesture(`tile-drag-${SITE.id}`, { translationX, translationY });
}

function getSiteTilePosition() {
  const { transform } = getAnimatedStyle(screen.getByRole('button', { name: /X-1/ }));
  return [transform[0].translateX, transform[1].translateY];
}

async function renderMovableTile(role = 'planner') {
  const requestBodies = [];
  function updateObject({ body }) {
    requestBodies.push(body);
    return { ...SITE, ...body, version: 2 };
  }
  await renderExplorer('Navigator', { role, handlers: { 'patch /objects/{id}': updateObject } });
  return requestBodies;
}

async function renderHallCanvas() {
  await renderExplorer('Navigator');
  await runTileAction(/X-1/, 'activate');
  await runTileAction(/X-2/, 'activate');
}

describe('navigation', () => {
  it('shows the children of an opened tile', async () => {
    await renderHallCanvas();

    expect(getRenderedCodes()).toEqual(['X-3', 'X-4']);
  });

  it('opens the detail of a leaf', async () => {
    await renderHallCanvas();

    await runTileAction(/X-3/, 'activate');

    expect(screen.getByRole('heading', { name: 'Pump' })).toBeOnTheScreen();
  });

  it('presets the current object as the parent of a new object', async () => {
    await renderHallCanvas();

    await pressButton('Add object');

    expect(screen.getByRole('button', { name: /^Parent: Hall A/ })).toBeOnTheScreen();
  });

  it('goes up to an ancestor in the breadcrumb', async () => {
    await renderHallCanvas();

    await pressButton('South Depot');

    expect(getRenderedCodes()).toEqual(['X-2']);
  });

  it("goes up one level on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderHallCanvas();
    const [, handleBack] = addListener.mock.lastCall;

    act(() => void handleBack());

    expect(getRenderedCodes()).toEqual(['X-2']);
  });

  it('shows only the tiles that lead to a match', async () => {
    await renderHallCanvas();
    await pressControl('tab', 'List');
    await fillField('Name, code or serial number', 'wrench');

    await pressControl('tab', 'Navigator');

    expect(getRenderedCodes()).toEqual(['X-4']);
  });

  it('lays out never-dragged tiles in the sort order', async () => {
    await renderExplorer('Navigator', { objects: [SITE, buildObject({ name: 'West Yard' })] });
    await pressButton('Sort');

    await pressControl('radio', 'Descending');

    expect(getSiteTilePosition()).toEqual([176, 16]);
  });
});

describe('moving a tile', () => {
  it('saves the position after a drag', async () => {
    const requestBodies = await renderMovableTile();

    await dragSiteTile(100, 200);

    expect(requestBodies).toEqual([{ navX: 116, navY: 216 }]);
  });

  it('keeps the new position while the request is in flight', async () => {
    await renderExplorer('Navigator', {
      handlers: { 'patch /objects/{id}': () => new Promise(() => {}) },
    });

    await dragSiteTile(100, 200);

    expect(getSiteTilePosition()).toEqual([116, 216]);
  });

  it('reverts the position and gives the reason when saving fails', async () => {
    await renderExplorer('Navigator', { handlers: { 'patch /objects/{id}': dropRequest } });

    await dragSiteTile(100, 200);

    expect(getSiteTilePosition()).toEqual([16, 16]);
    expect(
      screen.getByText(/^South Depot was put back. The server cannot be reached/),
    ).toBeOnTheScreen();
  });

  it('offers arrow buttons after a long press without movement', async () => {
    await renderMovableTile();

    await dragSiteTile(0, 0);

    expect(screen.getByRole('button', { name: 'Move right' })).toBeOnTheScreen();
  });

  it('saves the position chosen with the arrow buttons', async () => {
    const requestBodies = await renderMovableTile();
    await runTileAction(/X-1/, 'move');
    await pressButton('Move right');
    await pressButton('Move down');
    await pressButton('Move down');

    await pressButton('Save');

    expect(requestBodies).toEqual([{ navX: 56, navY: 96 }]);
  });

  it("ignores a technician's drag", async () => {
    const requestBodies = await renderMovableTile('technician');

    await dragSiteTile(100, 200);

    expect(requestBodies).toEqual([]);
  });
});

describe('a canvas with 2,000 tiles', () => {
  const objects = Array.from({ length: 2000 }, (_, index) => buildObject({ code: `X-${index}` }));

  it('renders only the tiles near the viewport', async () => {
    await renderExplorer('Navigator', { objects });

    expect(getRenderedCodes()).toHaveLength(26);
  });

  it('replaces the rendered tiles after panning', async () => {
    await renderExplorer('Navigator', { objects });

    await firePanGesture('canvas-pan', { translationX: 0, translationY: -68_000, velocityX: 0 });

    expect(getRenderedCodes()).toContain('X-1000');
    expect(getRenderedCodes()).not.toContain('X-0');
  });
});
