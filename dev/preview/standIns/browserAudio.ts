import type {
  AudioEngine,
  AudioEvent,
  AudioListener,
  LoadedTrack,
  Track,
} from "@savana/mobile/src/device/audio";

/** One track in an audio element of its own. */
function playTrack(track: Track, listener: AudioListener): LoadedTrack & { giveWay(): void } {
  const audio = document.body.appendChild(new Audio(track.url));
  audio.id = "player";
  audio.currentTime = track.startSec;
  audio.playbackRate = track.speed;

  const report = (event: AudioEvent): void => {
    if (audio.isConnected) listener(event);
  };
  audio.onplaying = () => report({ type: "playing" });
  audio.onwaiting = () => report({ type: "buffering" });
  audio.onerror = () => report({ type: "failed" });
  audio.onended = () => report({ type: "ended", positionSec: audio.currentTime });
  audio.onpause = () => {
    if (audio.paused && !audio.ended && !audio.error)
      report({ type: "paused", positionSec: audio.currentTime });
  };
  const ticker = setInterval(() => {
    const isSounding = !audio.paused && audio.readyState >= audio.HAVE_FUTURE_DATA;
    if (isSounding) report({ type: "progress", positionSec: audio.currentTime });
  }, 1000);

  // A failure is reported by the error event, and a pause that overtakes the play is no failure.
  const play = (): void => void audio.play().catch(() => undefined);

  function stop(): void {
    clearInterval(ticker);
    audio.remove();
    audio.src = "";
  }

  play();
  return {
    play,
    stop,
    pause: () => audio.pause(),
    seekTo: (positionSec) => (audio.currentTime = positionSec),
    setSpeed: (speed) => (audio.playbackRate = speed),
    setVolume: (volume) => (audio.volume = volume),
    setCaption: ({ title }) => (audio.title = title),
    giveWay() {
      report({ type: "replaced" });
      stop();
    },
  };
}

export function createBrowserAudio(): AudioEngine {
  let current: ReturnType<typeof playTrack> | undefined;
  return {
    prepare: () => undefined,
    load(track, listener) {
      current?.giveWay();
      current = playTrack(track, listener);
      return current;
    },
  };
}
