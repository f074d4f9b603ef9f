import { ArakawaScene } from './scenes/ArakawaScene';
import { AwaichiScene } from './scenes/AwaichiScene';
import { BiwaichiScene } from './scenes/BiwaichiScene';
import { ClimbScene } from './scenes/ClimbScene';
import { CoastScene } from './scenes/CoastScene';
import { FujiSubaruLineScene } from './scenes/FujiSubaruLineScene';
import { FujiichiScene } from './scenes/FujiichiScene';
import { HamaichiScene } from './scenes/HamaichiScene';
import { IshigakiWestLoopScene } from './scenes/IshigakiWestLoopScene';
import { IslandScene } from './scenes/IslandScene';
import { LakeScene } from './scenes/LakeScene';
import { LakeYamanakaScene } from './scenes/LakeYamanakaScene';
import { MiuraPeninsulaScene } from './scenes/MiuraPeninsulaScene';
import { NorikuraEchoLineScene } from './scenes/NorikuraEchoLineScene';
import { RingRingRoadScene } from './scenes/RingRingRoadScene';
import { RiverScene } from './scenes/RiverScene';
import { SakurajimaLoopScene } from './scenes/SakurajimaLoopScene';
import { ShimanamiKaidoScene } from './scenes/ShimanamiKaidoScene';
import { TamagawaScene } from './scenes/TamagawaScene';
import { Tokapuchi400Scene } from './scenes/Tokapuchi400Scene';
import { TottoriUminamiRoadScene } from './scenes/TottoriUminamiRoadScene';
import { ToyamaBayScene } from './scenes/ToyamaBayScene';
import { YabitsuPassScene } from './scenes/YabitsuPassScene';

/** The SVG content of each cover, in a 390 by 220 box. A key is a catalogue route or a route tag. */
export const COVER_SCENES = {
  arakawa: ArakawaScene,
  awaichi: AwaichiScene,
  biwaichi: BiwaichiScene,
  climb: ClimbScene,
  coast: CoastScene,
  'fuji-subaru-line': FujiSubaruLineScene,
  fujiichi: FujiichiScene,
  hamaichi: HamaichiScene,
  'ishigaki-west-loop': IshigakiWestLoopScene,
  island: IslandScene,
  lake: LakeScene,
  'lake-yamanaka': LakeYamanakaScene,
  'miura-peninsula': MiuraPeninsulaScene,
  'norikura-echo-line': NorikuraEchoLineScene,
  'ring-ring-road': RingRingRoadScene,
  river: RiverScene,
  'sakurajima-loop': SakurajimaLoopScene,
  'shimanami-kaido': ShimanamiKaidoScene,
  tamagawa: TamagawaScene,
  'tokapuchi-400': Tokapuchi400Scene,
  'tottori-uminami-road': TottoriUminamiRoadScene,
  'toyama-bay': ToyamaBayScene,
  'yabitsu-pass': YabitsuPassScene,
};
