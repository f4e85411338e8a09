const list = (words: string): string[] => words.trim().split(/\s+/);

/** Everyday words that the spelling list lacks, in the form that people type. */
export const EVERYDAY_WORDS = list(`
  lol ok okay gonna wanna gotta kinda sorta dunno lemme gimme outta yeah yep yup nope nah haha hahaha hehe hmm hmmm
  omg btw fyi idk imo tbh brb asap thx pls plz np ttyl omw rn ugh aw aww yay whoa oops meh nvm bday congrats
  y'all ma'am pm anytime anyways alright bro dude vibe vibes meme memes selfie selfies emoji emojis vlog livestream
  login logout signup username wifi inbox voicemail texting texted unfollow retweet hashtag screenshot screenshots
  playlist playlists podcast podcasts takeout takeaway timeline timeframe roadmap onboarding webinar workflow
  cellphone healthcare childcare babysitter reschedule latte sushi mum mums Covid COVID
  iPhone iPhones iPad iOS FaceTime AirPods Android Bluetooth YouTube Netflix Spotify Instagram WhatsApp TikTok
  Snapchat LinkedIn Reddit Gmail PayPal Venmo Uber Airbnb eBay Walmart Starbucks Costco IKEA Xbox PlayStation
  PDF USB GPS ETA RSVP DIY
`);

/** In the spelling list, but nearly always a slip for a commoner word, or a quirk of one source. */
export const USUALLY_SLIPS = list(`
  cant wont thee ins ans fro whit wit's ares hes shes tho's ups's teds ides ya's im ive id thats whats lets's
  yous hows whys yea's ole nae tha ll ve re em th st nd rd de la le el ur ubuntu kubuntu
`);

/** On the obscenity lists, but with an everyday meaning or a neutral word for people. */
export const HARMLESS = list(`
  beanbag barf bareback bong bung chug chunky clansman clansmen clanswoman clanswomen cockfight cocky diddle dink
  dipstick domination dope dumb escort eunuch fecal flange gables gangsta geezer grope hajji hardcore hobo hoes
  intercourse jeez jig jigger kumquat looser loser mams muff niggle niggled niggles niggling nip nude nudity pansies
  pansy playboy pom poms poo poof poop pooping puke puss rectum rigger scat sex sexual sexually sexuality skeet slave
  snatch snowballing sooty spit spunky stringer stupid suck sucks sucker tang tinker triplex undressing vomit welfare
  whacker whiz yank butt pegging shrimping nipple panties sadism twinkie xx xxx boonies spice spices spiced spicing
  hos hoed hoeing pricked pricking cocked cocking dinky mongoose vagina penis vulva clitoris genitals semen anus
  homosexual lesbian gay queer trans transgender addict black white jew jewish muslim arab asian african
`);

/** Missing from the obscenity lists. */
export const ALSO_BLOCKED = list('dyke wtf stfu lmfao af fk fck fuk goddam shag knockers turd cocksucking');
