import { RideChatScreen } from '../../screens/RideChat/RideChatScreen';

export const chatScreens = [{ name: 'RideChat', component: RideChatScreen }];
