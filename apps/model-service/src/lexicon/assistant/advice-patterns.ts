const IMPROVEMENT_VERB =
  `(?:save|cut|reduce|lower|improve|increase|boost|raise|grow|build|invest|afford|avoid|stop|budget
  |spend less|earn more|make more|pay off|pay down|pay less|get out of|get rich|retire|manage|plan|optimi[sz]e|maximi[sz]e
  |minimi[sz]e|fix|repair|rebuild|protect|maintain|keep|prevent|start|stick|roll ?over|refinance|consolidate|trim|decide
  |choose|prepare|deduct|claim|cancel|curb|control|diversify|become)`.replace(/\n */g, '');
const JUDGEMENT = '(?:good|bad|wise|smart|safe|sensible|better|best|worth|ok|okay|reasonable|risky|healthy|realistic)';
const PRODUCT =
  `(?:invest\\w*|stocks?|shares|etfs?|bonds?|crypto\\w*|bitcoin|ethereum|index funds?|mutual funds?|401 ?k|ira
  |roth|pension|retire\\w*|portfolio|mortgage|loans?|debts?|credit|emergency fund|gold|real estate)`.replace(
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
  'what (?:can|could|do) (?:i|we) do|what to do|what would you|would you (?:buy|sell|invest|choose|pick)|do you think',
  // is it wise to; is gold a good investment
  `(?:is|would) (?:it|that|this|now) (?:be )?(?:a )?${JUDGEMENT}`,
  `${JUDGEMENT} (?:idea|investment|time to|way|deal|choice|option|move|buy(?<!best buy))|better (?:to|off)|worth (?:it|\\w+ing)`,
  // best crypto to buy
  `(?:best|good|better|safest|right|ideal) (?:\\w+ )?(?:${PRODUCT}|savings|bank|budget|insurance|account)`,
  `${PRODUCT} (?:\\w+ ){0,2}to (?:buy|sell|pick|choose|get)|to invest|invest in(?<!did i invest in)|invest my`,
  `will (?:the )?(?:${PRODUCT}|market)|${PRODUCT} going (?:to|up|down)`,
  `(?:${IMPROVEMENT_VERB}|improving|raising|building|help|helps|hurt|hurts|affect|affects) (?:\\w+ ){0,3}credit(?! card)`,
  'roll(?:ing)? ?over|(?:saving|save|have|earning) enough|do i need (?:a|an|to|more|life)|(?:which|what) is better',
  '(?:make|create|build|give) me an? (?:\\w+ )?(?:budget|plan)(?! (?:status|update|summary|overview))',
].map((source) => new RegExp(String.raw`\b(?:${source})\b`));
