import { BikeComputerScene } from './scenes/BikeComputerScene';
import { CafeScene } from './scenes/CafeScene';
import { ConversationScene } from './scenes/ConversationScene';
import { DoorstepScene } from './scenes/DoorstepScene';
import { LighthouseScene } from './scenes/LighthouseScene';
import { LookoutScene } from './scenes/LookoutScene';
import { MagnifierScene } from './scenes/MagnifierScene';
import { MeetingClockScene } from './scenes/MeetingClockScene';
import { OpenRoadScene } from './scenes/OpenRoadScene';
import { PodiumScene } from './scenes/PodiumScene';
import { PostboxScene } from './scenes/PostboxScene';
import { RoadworksScene } from './scenes/RoadworksScene';
import { SignpostScene } from './scenes/SignpostScene';
import { SprintScene } from './scenes/SprintScene';
import { SummitScene } from './scenes/SummitScene';
import { SunriseScene } from './scenes/SunriseScene';
import { TunnelScene } from './scenes/TunnelScene';

export const ILLUSTRATION_SCENES = {
  activities: DoorstepScene,
  battle: SprintScene,
  calendar: MeetingClockScene,
  challenge: SummitScene,
  chat: ConversationScene,
  discover: LookoutScene,
  error: RoadworksScene,
  friends: CafeScene,
  home: SunriseScene,
  inbox: PostboxScene,
  map: SignpostScene,
  offline: TunnelScene,
  route: OpenRoadScene,
  search: MagnifierScene,
  shield: LighthouseScene,
  trophy: PodiumScene,
  upload: BikeComputerScene,
};
