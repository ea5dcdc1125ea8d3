import { dragMap, findPositionWestOfRoute, pressMarker } from '@/dev/screenshots/mapActions';
import { DAY_WALK_TITLE, LONG_TRAIL_TITLE, type Scenario } from '@/dev/screenshots/scenario';
import { HISTORY_KINDS, WAYPOINT_TYPES } from '@/utils/walkPackage/contentSchemas';

const BIRMINGHAM = { lat: 52.4796, lon: -1.9026 };
const PARIS = { lat: 48.8566, lon: 2.3522 };
const MAIN_SCREEN = { isMainScreen: true };

export const SCENARIOS: Record<string, Scenario> = {
  async following(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.setWalker({ distanceAlongM: 5600, accuracyM: 12 });
    await driver.getText(/to go/).waitFor();
    await driver.walkTo(5700);
    await captureState('following', MAIN_SCREEN);
    await dragMap(driver, -110, 90);
    await driver.getControl('Recentre').waitFor();
    await captureState('panned');
    await driver.press('Recentre');
    await driver.press('Show the whole route');
    await captureState('whole-route');
    await driver.press('Hide the rock and profile');
    await captureState('collapsed-panel');
  },

  async sheets(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.press(/^Grid reference SO/);
    await captureState('large-grid-reference', MAIN_SCREEN);
    await driver.press('Close');
    await driver.press('Show the whole route');
    await pressMarker(driver, ['pointOfInterest', ...WAYPOINT_TYPES]);
    await captureState('waypoint-card', MAIN_SCREEN);
    await driver.press('Close');
    await driver.press('Map layers');
    await driver.press('Points of interest', 'switch');
    await captureState('layers');
    await driver.press('Close');
    await driver.press('Recentre');
    await driver.press('Show the whole route');
    await pressMarker(driver, HISTORY_KINDS);
    await captureState('history-card');
  },

  async permission(driver, captureState) {
    await driver.setDeviceAndResume({ permission: 'undetermined', allowsLocation: false });
    await driver.startWalk(DAY_WALK_TITLE);
    await captureState('permission-prompt');
    await driver.press('Continue');
    await captureState('denied', MAIN_SCREEN);
    await driver.setDeviceAndResume({ permission: 'granted', areServicesEnabled: false });
    await captureState('services-off');
    await driver.setDeviceAndResume({ areServicesEnabled: true, isPrecise: false });
    await captureState('approximate');
  },

  async signal(driver, captureState) {
    await driver.setWalker({ hasSignal: false });
    await driver.startWalk(DAY_WALK_TITLE);
    await captureState('no-fix');
    await driver.setWalker({ hasSignal: true, accuracyM: 120, distanceAlongM: 900 });
    await captureState('poor-fix', MAIN_SCREEN);
    await driver.setWalker({ accuracyM: 8 });
    await driver.setWalker({ hasSignal: false });
    await driver.advanceClock(150_000);
    await driver.getText(/No GPS signal/).waitFor();
    await captureState('stale-fix');
  },

  async away(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.getText(/to go/).waitFor();
    await driver.setWalker({ fixedPosition: await findPositionWestOfRoute(driver) });
    await driver.getText('You’re off the route').waitFor();
    await captureState('off-route', MAIN_SCREEN);
    await driver.setWalker({ fixedPosition: BIRMINGHAM });
    await captureState('far-from-walk');
    await driver.setWalker({ fixedPosition: PARIS });
    await captureState('outside-grid');
  },

  async longTrail(driver, captureState) {
    await driver.setWalker({ hasSignal: false });
    await driver.startWalk(LONG_TRAIL_TITLE);
    await captureState('long-trail');
    await driver.setWalker({ hasSignal: true, distanceAlongM: 24_000 });
    await driver.walkTo(24_100);
    await captureState('stage', MAIN_SCREEN);
    await driver.press('Show the whole stage');
    await captureState('whole-stage');
  },
};
