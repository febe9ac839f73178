export { transcribeRecording } from './api';
export { MicrophoneNotice } from './components/MicrophoneNotice';
export { RecordButton } from './components/RecordButton';
export { VoiceRecorder } from './components/VoiceRecorder';
export { RecorderProvider } from './RecorderProvider';
