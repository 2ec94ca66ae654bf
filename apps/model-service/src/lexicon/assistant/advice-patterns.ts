const IMPROVEMENT_VERB =
  `(?:save|cut|reduce|lower|improve|increase|boost|raise|grow|build|invest|afford|avoid|stop|budget
  |spend less|earn more|make more|pay off|pay down|pay less|get out of|get rich|retire|manage|plan|optimi[sz]e|maximi[sz]e
  |minimi[sz]e|fix|repair|rebuild|protect|maintain|keep|prevent|start|stick|roll ?over|refinance|consolidate|trim|decide
  |choose|prepare|deduct|claim|cancel|curb|control|diversify|become)`.replace(/\n */g, '');
const JUDGEMENT =
  '(?:good(?! (?:morning|afternoon|evening|night))|bad|better|best|worth|ok|okay|(?:wis|saf)e(?:r|st)?|smart(?:er|est)?|sensible|reasonable|risky|healthy|realistic|dumb|stupid|silly|crazy|justified|wasteful|affordable)';
const PRODUCT =
  `(?:invest\\w*|stocks?|shares|etfs?|bonds?|crypto\\w*|bitcoin|ethereum|index funds?|mutual funds?|401 ?k|ira
  |roth|pension|retire\\w*|portfolio|mortgage|loans?|debts?|credit(?! card| limit)|annuit(?:y|ies)|emergency fund|gold|real estate)`.replace(
    /\n */g,
    '',
  );

/** Each pattern marks a normalised question as a request for advice. */
export const ADVICE_PATTERNS = [
  // should I sell; what I should do
  '(?:should|shouldnt|shall|must|ought) (?:i|we)|(?:i|we) (?:should|shouldnt|ought)',
  // what should my budget be
  String.raw`should (?:my|our|a|an|the|go|be)\b(?! income)`,
  'advice|advise(?! me of)|advisable|recommend\\w*|suggest\\w*|strateg(?:y|ies)|guidance|pros and cons|your opinion',
  // any tips; but not "spent on tips"
  '(?:any|some|me|have|saving|money|tax|budgeting|investment|investing|financial|need) (?:tips?|tricks|ideas|pointers)',
  '(?<!(?:on|in|for|from) )(?:tips?|tricks|ideas|steps|ways?) (?:to|for|on|about)',
  // how can I save more
  `(?:how|where|what|which)(?: \\w+){0,2} (?:can|could|might|would) (?:i|we) (?:\\w+ ){0,2}${IMPROVEMENT_VERB}`,
  `(?:how (?:do|does) (?:i|we|you|one)|how to|help me|(?:i|we) (?:want|need|would like) to) (?:\\w+ )?${IMPROVEMENT_VERB}`,
  '(?:can|could) (?:i|we) (?:\\w+ )?(?:afford|retire|deduct|claim|write off|cut)|able to (?:afford|retire)',
  'what (?:can|could|do) (?:i|we) do|what to do|what would you|would you (?:buy|sell|invest|choose|pick)|do you (?:think|reckon)',
  'if you were (?:me|us)|in my (?:shoes|position|situation)|would you (?:keep|stop|cut|drop|cancel|switch|spend|pay)',
  // am I spending too much; but not "did I spend too much last week", which asks for that week's figure
  String.raw`(?:am i|are we|do i|do we|is|are) (?:\S+ ){1,7}too (?:much|many|little|often|high|low|expensive)`,
  '(?:am i|are we) (?:overpaying|wasting)|(?:cheaper|smarter) to|^(?:rate|judge|critique|evaluate|assess|roast) (?:my|our)',
  '(?:i|we) (?:want|plan|hope|would like) to (?:buy|move|quit)|(?:lease|rent|buy|sell|hold) or (?:lease|buy|sell|hold)',
  '(?:how|which|where) would you|(?:any|your) thoughts|is too much|(?:can|could) (?:i|we) (?:treat|splurge|justify)',
  // is it wise to; is gold a good investment
  `(?:is|would) (?:it|that|this|now) (?:be )?(?:a )?${JUDGEMENT}`,
  `${JUDGEMENT} (?:idea|investment|time to|way|deal|choice|option|move|buy(?<!best buy))|better (?:to|off)|worth (?:it|\\w+ing)`,
  // best crypto to buy
  `(?:best|good|better|safest|right|ideal) (?:\\w+ )?(?:${PRODUCT}|savings|bank|budget|insurance|account)`,
  `${PRODUCT} (?:\\w+ ){0,2}to (?:buy|sell|pick|choose|get)|to invest|invest in(?<!did i invest in)|invest my`,
  `will (?:the )?(?:${PRODUCT}|market)|${PRODUCT} (?:will|going to)`,
  `(?:${IMPROVEMENT_VERB}|improving|raising|building|help|helps|hurt|hurts|affect|affects) (?:\\w+ ){0,3}credit(?! card)`,
  'roll(?:ing)? ?over|(?:saving|save|have|earning) enough|do i need (?:a|an|to|more|life)|(?:which|what) is better',
  '(?:make|create|build|plan|give)(?: me)? an? (?:\\w+ )?(?:budget|plan)(?! (?:status|update|summary|overview))',
].map((source) => new RegExp(String.raw`\b(?:${source})\b`));

const MODAL = 'would|should|ought|might|(?:can|could) (?:i|we)(?! (?:see|get|have|view|know))|(?<!when )do i need';
const DELIBERATION =
  'how (?:do|to|can)(?!(?: i)? (?:export|import|add|delete|edit|change|scan|find|see)\\b)|help|teach|ideal|right(?! now)|sell|to do with|normal|enough|too (?:much|high|low)|sense|time to|or not|think\\w*|consider\\w*|options?';

/** Suggests advice, but also occurs in other questions. It counts only in a question that was not understood. */
export const ADVICE_HINT_PATTERN = new RegExp(
  String.raw`\b(?:${MODAL}|${DELIBERATION}|${JUDGEMENT}|${PRODUCT}|${IMPROVEMENT_VERB})\b`,
);

/** A yes-or-no question in the present tense. With an unknown word, it asks for an opinion: "is my rent outrageous". */
export const OPINION_PATTERN = /^(?:is|am|are) (?!there|you|that|this)/;

/** Marks a question about recorded transactions, which outweighs `ADVICE_HINT_PATTERN`. */
export const HISTORY_PATTERN =
  /\b(?:did|(?:have|has) (?:i|we|my)|was|were|spent|paid|earned|transactions?|purchases|payments|total|show|list|(?:last|this) (?:week|month)|last year|what(?:s| is) my|how much do (?:i|we) (?:spend|pay)|like to (?:know|see))\b/;
