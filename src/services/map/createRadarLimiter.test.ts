import { range } from "d3-array";
import { MINUTE_MS } from "@/utils";
import { buildViewport, SEVILLA } from "../../../tests/support/buildGrid";
import { createTestEnvironment } from "../../../tests/support/environment";

const TABLET_SIZE = { width: 1180, height: 740 };
const VIEWPORT_OF_24_TILES = buildViewport(SEVILLA, 6, TABLET_SIZE);
const VIEWPORT_OF_12_TILES = buildViewport(SEVILLA, 6, { width: 512, height: 768 });

function createPlayer({ keepsShownFrames }) {
  const { services, adapters, clock } = createTestEnvironment();
  adapters.map.keepsShownFrames = keepsShownFrames;
  const startTime = clock.now();
  return {
    releaseTiles: () => services.map.releaseRadarTiles(),
    /** Returns the minute in which each frame is shown. */
    async showFrames(frameIndexes, viewport = VIEWPORT_OF_24_TILES) {
      const minutes = [];
      for (const index of frameIndexes) {
        await services.map.reserveRadarTiles({ urlTemplate: `/${index}/{z}/{x}/{y}` }, viewport);
        minutes.push((clock.now() - startTime) / MINUTE_MS);
      }
      return minutes;
    },
  };
}

test("frames of 24 tiles are shown three a minute", async () => {
  const { showFrames } = createPlayer({ keepsShownFrames: true });

  expect(await showFrames(range(6))).toEqual([0, 0, 0, 1, 1, 1]);
});

test("a phone shows the newest frame and then the whole animation without waiting", async () => {
  const { showFrames } = createPlayer({ keepsShownFrames: false });

  expect(await showFrames([5, ...range(6)], VIEWPORT_OF_12_TILES)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test.each([
  { keepsShownFrames: true, expected: [0, 0, 0, 0, 0, 0] },
  { keepsShownFrames: false, expected: [0, 0, 0, 1, 1, 1] },
])(
  "with keepsShownFrames $keepsShownFrames, two loops take the minutes $expected",
  async ({ keepsShownFrames, expected }) => {
    const { showFrames } = createPlayer({ keepsShownFrames });

    expect(await showFrames([0, 1, 2, 0, 1, 2])).toEqual(expected);
  },
);

test("after a small pan, the visible frame is still loaded and the hidden ones count again", async () => {
  const { showFrames } = createPlayer({ keepsShownFrames: true });
  await showFrames([0, 1, 2]);

  const pannedViewport = buildViewport({ ...SEVILLA, lon: SEVILLA.lon + 0.1 }, 6, TABLET_SIZE);

  expect(await showFrames([2, 0], pannedViewport)).toEqual([0, 1]);
});

test("the last frame counts again after the layer has left the map", async () => {
  const { showFrames, releaseTiles } = createPlayer({ keepsShownFrames: true });
  await showFrames([0, 1, 2]);

  releaseTiles();

  expect(await showFrames([2])).toEqual([1]);
});
