import { screen } from '@testing-library/react-native';

import { getMapProps } from '@/test/fakes/FakeMapRenderer';
import { getTestPosition } from '@/test/fixtures/testWalk';
import { emitFix, launchOnRouteMap, press, walkTestRoute } from '@/test/support/appDriver';

const getAllTexts = () => screen.getAllByText(/./, { includeHiddenElements: true });

/** Resolves with what one more fix on the same rock rendered or sent to the map again. */
async function observeNextFix(phone) {
  await walkTestRoute(phone, 100, 150);
  const previousMap = getMapProps();
  // React gives an element a new props object exactly when its parent has rendered it again.
  const previousProps = new Set(getAllTexts().map(({ props }) => props));

  await emitFix(phone, getTestPosition(175));

  const map = getMapProps();
  return {
    isStyleKept: map.baseStyle === previousMap.baseStyle,
    changedOverlayIds: map.overlays
      .filter((overlay) => !previousMap.overlays.includes(overlay))
      .map(({ id }) => id),
    renderedTexts: getAllTexts()
      .filter(({ props }) => !previousProps.has(props))
      .map(({ props }) => props.children),
  };
}

describe('renders for one fix', () => {
  it('changes only the position source of the route map', async () => {
    const changes = await observeNextFix(await launchOnRouteMap());

    expect(changes).toMatchObject({ isStyleKept: true, changedOverlayIds: ['walker'] });
  });

  it('changes only the position source of the geology map', async () => {
    const phone = await launchOnRouteMap();
    await press('Geology');

    expect(await observeNextFix(phone)).toMatchObject({
      isStyleKept: true,
      changedOverlayIds: ['walker'],
    });
  });

  it('also changes the last track chunk while recording', async () => {
    const phone = await launchOnRouteMap();
    await press('Record');

    expect((await observeNextFix(phone)).changedOverlayIds).toEqual(['track-0', 'walker']);
  });

  it('renders only the text that shows the position, and no list, on any mounted screen', async () => {
    const phone = await launchOnRouteMap();
    await press('Map layers');

    const { renderedTexts } = await observeNextFix(phone);

    expect(renderedTexts).toEqual([
      expect.stringMatching(/^Next: stile/),
      expect.stringMatching(/^SO /),
      expect.stringMatching(/^52\.\d+, -2\.\d+$/),
    ]);
  });
});
