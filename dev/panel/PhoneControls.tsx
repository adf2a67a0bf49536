import type { ReactElement } from 'react';

import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';

import type { DevServices } from '../DevServices';
import { ToggleRow } from './ToggleRow';
import { FakeAudioRoute } from '../fakes/FakeAudioRoute';
import { FakeBattery } from '../fakes/FakeBattery';
import { DEFAULT_FREE_BYTE_COUNT, MemoryFileStore } from '../fakes/MemoryFileStore';

const LOW_FREE_BYTE_COUNT = 150e6;
const LOW_BATTERY_LEVEL = 0.1;

export function PhoneControls({ services }: { services: DevServices }): ReactElement {
  const { microphone, audioRoute, battery, billing, fileStore } = services;
  return (
    <>
      <GroupedList title="Phone" separatorInset={0}>
        <ToggleRow
          title="Real microphone"
          initialValue={microphone.source === 'real'}
          onChange={(isOn) => Object.assign(microphone, { source: isOn ? 'real' : 'stage' })}
        />
        <ToggleRow
          title="Permission denied"
          initialValue={microphone.permission === 'denied'}
          onChange={(isOn) =>
            Object.assign(microphone, { permission: isOn ? 'denied' : 'granted' })
          }
        />
        <ToggleRow
          title="Stereo input"
          initialValue={microphone.isStereo}
          onChange={(isStereo) => Object.assign(microphone, { isStereo })}
        />
        {audioRoute instanceof FakeAudioRoute && (
          <ToggleRow
            title="Headphones"
            initialValue={audioRoute.route.isHeadphones}
            onChange={(isOn) => audioRoute.setHeadphonesConnected(isOn)}
          />
        )}
        {fileStore instanceof MemoryFileStore && (
          <ToggleRow
            title="150 MB free"
            initialValue={fileStore.freeByteCount === LOW_FREE_BYTE_COUNT}
            onChange={(isOn) =>
              Object.assign(fileStore, {
                freeByteCount: isOn ? LOW_FREE_BYTE_COUNT : DEFAULT_FREE_BYTE_COUNT,
              })
            }
          />
        )}
        {battery instanceof FakeBattery && (
          <ToggleRow
            title="Low battery"
            initialValue={battery.unpluggedLevel !== null}
            onChange={(isOn) =>
              Object.assign(battery, { unpluggedLevel: isOn ? LOW_BATTERY_LEVEL : null })
            }
          />
        )}
        <ListRow title="Pause from notification" onPress={() => microphone.pressControl('pause')} />
        <ListRow title="Incoming call" onPress={() => microphone.fail('interrupted')} />
      </GroupedList>
      <GroupedList title="Store" separatorInset={0}>
        <ToggleRow
          title="Account owns Full"
          initialValue={billing.isOwned}
          onChange={(isOwned) => Object.assign(billing, { isOwned })}
        />
        <ToggleRow
          title="Unreachable"
          initialValue={billing.failMode !== null}
          onChange={(isOn) => Object.assign(billing, { failMode: isOn ? 'unreachable' : null })}
        />
        <ToggleRow
          title="Payments stay pending"
          initialValue={billing.paymentResult === 'pending'}
          onChange={(isOn) =>
            Object.assign(billing, { paymentResult: isOn ? 'pending' : 'purchased' })
          }
        />
        <ListRow title="Approve a purchase" onPress={() => billing.completePurchase()} />
      </GroupedList>
    </>
  );
}
