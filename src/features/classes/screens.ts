import { ClassDetailScreen } from './screens/ClassDetailScreen';
import { ClassEditorScreen } from './screens/ClassEditorScreen';
import { ClassRoomScreen } from './screens/ClassRoomScreen';

export const classScreens = {
  ClassDetail: ClassDetailScreen,
  ClassEditor: ClassEditorScreen,
  ClassRoom: ClassRoomScreen,
};
