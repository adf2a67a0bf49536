import type { ReactElement } from 'react';

import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';

import type { DevServices } from '../DevServices';
import { ToggleRow } from './ToggleRow';
import { FakeAudioRoute } from '../fakes/FakeAudioRoute';

export function PhoneControls({ services }: { services: DevServices }): ReactElement {
  const { microphone, audioRoute, billing } = services;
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
