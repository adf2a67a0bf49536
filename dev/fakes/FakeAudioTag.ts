import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { AudioProps, AudioTagHandle } from 'react-native-audio-api';

/** Stands in for the audio library's `<Audio>`, which its Jest mock lacks. */
export class FakeAudioTag {
  isPlaying = false;
  positionSec = 0;
  /** Props of the mounted element; null while none is mounted. */
  props: AudioProps | null = null;

  readonly Component = createComponent(this);

  /** Like the library, it then loads the file again. */
  reachEnd(): void {
    this.isPlaying = false;
    this.props?.onEnded?.();
    this.props?.onLoad?.();
  }

  setProps(props: AudioProps | null): void {
    this.props = props;
    if (props) return;
    this.isPlaying = false;
    this.positionSec = 0;
  }

  createHandle(): AudioTagHandle {
    const rejectCall = (): never => {
      throw new Error('FakeAudioTag has no volume, mute or playback rate.');
    };
    return {
      play: () => (this.isPlaying = true),
      pause: () => (this.isPlaying = false),
      seekToTime: (positionSec) => {
        this.positionSec = positionSec;
        this.props?.onPositionChange?.(positionSec);
      },
      setVolume: rejectCall,
      setMuted: rejectCall,
      setPlaybackRate: rejectCall,
    };
  }
}

function createComponent(tag: FakeAudioTag) {
  return function FakeAudio({ ref, ...props }: AudioProps & { ref?: Ref<AudioTagHandle> }): null {
    const [handle] = useState(() => tag.createHandle());
    const onLoadRef = useRef(props.onLoad);
    useImperativeHandle(ref, () => handle);
    useEffect(() => tag.setProps(props));
    useEffect(() => {
      onLoadRef.current?.();
      return () => tag.setProps(null);
    }, []);
    return null;
  };
}
