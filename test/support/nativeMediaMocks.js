jest.mock('expo-audio', () => require('./fakeExpoAudio').expoAudioMock);

jest.mock('expo-video', () => {
  const videoPlayer = {
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove() {} }),
  };
  return { useVideoPlayer: jest.fn(() => videoPlayer), VideoView: 'VideoView' };
});
