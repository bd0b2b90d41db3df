function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/**
 * English words that are also given names or surnames, including romanised ones such as An, Do and Long.
 * A word that is missing here is replaced in lower case too, so an omission hides more and never less.
 */
export const COMMON_WORDS = createWordSet(`
  a ace air alder am amber an angel apple april are arrow art as ash aspen aster at atlas august autumn
  baby baker ball banks banksia basil bay be beach bean bear bee bell berry best bill birch bird birdie black blaze
  blessing bliss blossom blue bob book bow branch brave bright brook brooks brown buck bud buddy bunny bush
  can candy carol case cash cat cedar chance charity chase cherry chin chip clay cliff cloud clover coral cook cotton
  cove cricket cross crystal cub daisy dale dance dash dawn day deep destiny dew diamond did do doll dolly dot dove
  dream drew duke dusty eagle early earth east echo ember eve even ever faith fan fawn fern field fields finch fine
  fish flame flint flora flower forest fox free friday frost fun gem ginger glad glen glory go gold golden good grace
  grant gray green grey gum guy ha hall hand hang happy harmony has hat haven hawk hazel he heart heath heather heaven
  hen her hero hi hill him holly home honest honey honour hope house hung hunt hunter i in indigo iris is it ivy
  jade jam january jasmine jet jewel journey joy july june junior just justice key kind king kit kite kitty knight
  lake lamb lane lark lavender leaf legend lemon liberty light like lilac lily link lion little loan long lot lotus
  love low lucky lyric made magic major man many maple march marigold mark marsh may me meadow melody mercy merry
  miles mint miracle misty monday moon more moss my nan near new no north not nova now oak ocean of olive on one opal
  or page pan park pat patience peace peach pearl pen penny pepper petal pin pine ping pink pip plum pool pop poppy
  praise precious price pride prince princess promise put queen rain rainbow ran raven ray read red reed reef rich
  ridge ring rise river road robin rock rocket rocky rod rose rosemary royal ruby run rush rusty saffron sage said
  saint sand sandy sang sat saw say scarlet scout sea see serenity set shade shadow sharp she shell shine short silver
  sing sky slate small smart snow so son song soon sparrow spike spring star steel stone storm story strong sue summer
  sun sunday sung sunny sunshine swan sweet swift tan tap tea teal teddy ten than that the them then thin this tide
  tiger tin tiny to too top toy treasure tree true tuesday tulip two unique up us valley van violet wade walk
  wall was water waters wattle wave way we wednesday well west white wild will willow win wind winter wise wish wolf
  won wood woods wren yet you young
`);

/** Names that would otherwise read as a shorter name's possessive without its apostrophe: Lucas is not Luca's. */
export const NAMES_ENDING_IN_S = createWordSet(`
  alexis andreas andres carlos elias james jess jonas jules louis lucas lukas marcos matias miles nicolas ross tess
  thomas tobias tomas
`);
