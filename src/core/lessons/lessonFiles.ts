import aeroplanes from "../../../assets/lessons/aeroplanes.json";
import bats from "../../../assets/lessons/bats.json";
import blueWhales from "../../../assets/lessons/blue-whales.json";
import bones from "../../../assets/lessons/bones.json";
import bread from "../../../assets/lessons/bread.json";
import catWhiskers from "../../../assets/lessons/cat-whiskers.json";
import circuits from "../../../assets/lessons/circuits.json";
import countingToFive from "../../../assets/lessons/counting-to-five.json";
import countingToThree from "../../../assets/lessons/counting-to-three.json";
import digestion from "../../../assets/lessons/digestion.json";
import disagreeing from "../../../assets/lessons/disagreeing.json";
import empathy from "../../../assets/lessons/empathy.json";
import emperorPenguins from "../../../assets/lessons/emperor-penguins.json";
import eyes from "../../../assets/lessons/eyes.json";
import farmAnimals from "../../../assets/lessons/farm-animals.json";
import feelingWords from "../../../assets/lessons/feeling-words.json";
import feelingWorried from "../../../assets/lessons/feeling-worried.json";
import fireEngines from "../../../assets/lessons/fire-engines.json";
import firstShapes from "../../../assets/lessons/first-shapes.json";
import fish from "../../../assets/lessons/fish.json";
import fiveSenses from "../../../assets/lessons/five-senses.json";
import fossils from "../../../assets/lessons/fossils.json";
import fractions from "../../../assets/lessons/fractions.json";
import frogs from "../../../assets/lessons/frogs.json";
import gettingDressed from "../../../assets/lessons/getting-dressed.json";
import happySadAngry from "../../../assets/lessons/happy-sad-angry.json";
import honeybees from "../../../assets/lessons/honeybees.json";
import hotAirBalloons from "../../../assets/lessons/hot-air-balloons.json";
import insects from "../../../assets/lessons/insects.json";
import lighthouses from "../../../assets/lessons/lighthouses.json";
import lungs from "../../../assets/lessons/lungs.json";
import maps from "../../../assets/lessons/maps.json";
import mars from "../../../assets/lessons/mars.json";
import melting from "../../../assets/lessons/melting.json";
import milkyWay from "../../../assets/lessons/milky-way.json";
import mixingColours from "../../../assets/lessons/mixing-colours.json";
import octopuses from "../../../assets/lessons/octopuses.json";
import oddAndEven from "../../../assets/lessons/odd-and-even.json";
import owls from "../../../assets/lessons/owls.json";
import photosynthesis from "../../../assets/lessons/photosynthesis.json";
import planets from "../../../assets/lessons/planets.json";
import polygons from "../../../assets/lessons/polygons.json";
import primeNumbers from "../../../assets/lessons/prime-numbers.json";
import rainbows from "../../../assets/lessons/rainbows.json";
import rainforests from "../../../assets/lessons/rainforests.json";
import rainyDays from "../../../assets/lessons/rainy-days.json";
import recycling from "../../../assets/lessons/recycling.json";
import rockets from "../../../assets/lessons/rockets.json";
import saturn from "../../../assets/lessons/saturn.json";
import seaTurtles from "../../../assets/lessons/sea-turtles.json";
import seasons from "../../../assets/lessons/seasons.json";
import sharing from "../../../assets/lessons/sharing.json";
import sharks from "../../../assets/lessons/sharks.json";
import stars from "../../../assets/lessons/stars.json";
import symmetry from "../../../assets/lessons/symmetry.json";
import teeth from "../../../assets/lessons/teeth.json";
import tellingTheTime from "../../../assets/lessons/telling-the-time.json";
import theMoon from "../../../assets/lessons/the-moon.json";
import theSun from "../../../assets/lessons/the-sun.json";
import trees from "../../../assets/lessons/trees.json";
import volcanoes from "../../../assets/lessons/volcanoes.json";
import waterCycle from "../../../assets/lessons/water-cycle.json";
import wind from "../../../assets/lessons/wind.json";
import yourHeart from "../../../assets/lessons/your-heart.json";

export const lessonFiles: readonly unknown[] = [
  aeroplanes,
  bats,
  blueWhales,
  bones,
  bread,
  catWhiskers,
  circuits,
  countingToFive,
  countingToThree,
  digestion,
  disagreeing,
  empathy,
  emperorPenguins,
  eyes,
  farmAnimals,
  feelingWords,
  feelingWorried,
  fireEngines,
  firstShapes,
  fish,
  fiveSenses,
  fossils,
  fractions,
  frogs,
  gettingDressed,
  happySadAngry,
  honeybees,
  hotAirBalloons,
  insects,
  lighthouses,
  lungs,
  maps,
  mars,
  melting,
  milkyWay,
  mixingColours,
  octopuses,
  oddAndEven,
  owls,
  photosynthesis,
  planets,
  polygons,
  primeNumbers,
  rainbows,
  rainforests,
  rainyDays,
  recycling,
  rockets,
  saturn,
  seaTurtles,
  seasons,
  sharing,
  sharks,
  stars,
  symmetry,
  teeth,
  tellingTheTime,
  theMoon,
  theSun,
  trees,
  volcanoes,
  waterCycle,
  wind,
  yourHeart,
];
