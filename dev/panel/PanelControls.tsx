import type { ReactElement } from 'react';
import type { PermissionName } from '@/services/permissions';
import type { PreviewServices } from '../browser/preview-services';
import { STORE_BEHAVIORS } from '../browser/url-parameters';
import { SCENARIOS } from '../scenarios/load-scenario';

const MINUTE_MS = 60_000;
/** The time that a backgrounded app gets to write before it is killed. */
const BACKGROUND_WRITE_MS = 200;
const CLOCK_STEPS_MS = {
  '+1 minute': MINUTE_MS,
  '+35 minutes': 35 * MINUTE_MS,
  '+1 day': 24 * 60 * MINUTE_MS,
  '+8 days': 8 * 24 * 60 * MINUTE_MS,
};

interface Control {
  label: string;
  /** Undefined for a control that has no on state. */
  isOn?: boolean;
  onPress(): void;
}

function getControlGroups(
  services: PreviewServices,
  restartApp: (query: string) => void,
): Record<string, Control[]> {
  const { purchases, permissions, storage, clock, lifecycle } = services;

  function runWhileInBackground(action: () => void): void {
    lifecycle.emitEvent('background');
    action();
    lifecycle.emitEvent('active');
  }

  const storeBehaviorName = Object.entries(STORE_BEHAVIORS).find(([, behavior]) =>
    Object.entries(behavior).every(([field, value]) => Reflect.get(purchases, field) === value),
  )?.[0];

  /** Returns the URL query that keeps the store and permission switches across a restart. */
  function getSwitchQuery(): string {
    const denials = Object.entries(permissions.statuses)
      .filter(([, status]) => status === 'blocked')
      .map(([name]) => `${name}=denied`);
    return [`store=${storeBehaviorName}`, ...denials].join('&');
  }

  function createPermissionControl(name: PermissionName): Control {
    const isOn = permissions.statuses[name] === 'blocked';
    return {
      label: `${name} denied`,
      isOn,
      onPress: () =>
        runWhileInBackground(() => (permissions.statuses[name] = isOn ? 'granted' : 'blocked')),
    };
  }

  return {
    Scenario: Object.keys(SCENARIOS).map((label) => ({
      label,
      onPress: () => restartApp(`scenario=${label}`),
    })),
    Store: Object.entries(STORE_BEHAVIORS).map(([label, behavior]) => ({
      label,
      isOn: label === storeBehaviorName,
      onPress: () => Object.assign(purchases, behavior),
    })),
    Account: [
      {
        label: 'subscribed',
        isOn: purchases.isEntitled,
        onPress: () => runWhileInBackground(() => (purchases.isEntitled = true)),
      },
      {
        label: 'not subscribed',
        isOn: !purchases.isEntitled,
        onPress: () => runWhileInBackground(() => (purchases.isEntitled = false)),
      },
    ],
    App: [
      { label: 'restart', onPress: () => restartApp(getSwitchQuery()) },
      {
        label: 'kill for 35 minutes',
        onPress: () => {
          lifecycle.emitEvent('background');
          setTimeout(() => {
            clock.advanceClock(35 * MINUTE_MS);
            restartApp(getSwitchQuery());
          }, BACKGROUND_WRITE_MS);
        },
      },
      {
        label: 'reinstall',
        onPress: () => restartApp(`scenario=fresh&tier=${purchases.isEntitled ? 'plus' : 'free'}`),
      },
    ],
    Permissions: [createPermissionControl('camera'), createPermissionControl('photos')],
    Clock: Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => ({
      label,
      onPress: () => runWhileInBackground(() => clock.advanceClock(durationMs)),
    })),
    Storage: [
      {
        label: 'writes fail',
        isOn: storage.shouldFailWrites,
        onPress: () => (storage.shouldFailWrites = !storage.shouldFailWrites),
      },
      {
        label: 'reads fail',
        isOn: storage.shouldFailReads,
        onPress: () =>
          storage.shouldFailReads
            ? (storage.shouldFailReads = false)
            : restartApp('storage=unreadable'),
      },
    ],
  };
}

interface PanelControlsProps {
  services: PreviewServices;
  /** Reloads the app with the URL query `query`. */
  onRestartApp(query: string): void;
}

export function PanelControls({ services, onRestartApp }: PanelControlsProps): ReactElement[] {
  return Object.entries(getControlGroups(services, onRestartApp)).map(([title, controls]) => (
    <section key={title}>
      <h2>{title}</h2>
      {controls.map(({ label, isOn, onPress }) => (
        <button key={label} aria-pressed={isOn} onClick={onPress}>
          {label}
        </button>
      ))}
    </section>
  ));
}
