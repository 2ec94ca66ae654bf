import type { CategoryLexicon } from './category-lexicon';

export const KOREAN: CategoryLexicon = {
  merchants: {
    groceries: '마트, 슈퍼, 편의점, 식자재',
    dining: '식당, 카페, 커피, 레스토랑, 치킨, 김밥, 갈비, 분식, 국밥, 횟집, 반점',
    transport: '주유소, 택시, 주차, 고속도로',
    travel: '호텔, 모텔, 항공',
    shopping: '백화점, 서점, 아울렛, 전자랜드',
    health: '약국, 병원, 의원, 치과',
    housing: '월세, 관리비',
    entertainment: '영화, 시네마, 노래방, 박물관, 입장권',
    office: '문구, 우체국',
    insurance: '보험',
    fees: '수수료',
    other: '미용실, 세탁',
    salary: '급여, 월급',
  },
  items: {
    groceries: `우유, 계란, 두부, 과자, 봉투, 라면, 양파, 대파, 생수, 종량제, 사과, 바나나, 감자, 토마토, 콩나물,
      요거트, 치즈, 햄, 식빵, 초코, 아이스크림, 삼각김밥, 세제, 휴지`,
    dining: `테이블, 아메리카노, 라떼, 찌개, 덮밥, 공기밥, 돈까스, 우동, 냉면, 소주, 맥주, 세트, 메뉴, 포장, 주문번호,
      비빔밥, 불고기, 삼겹살, 짜장, 짬뽕, 떡볶이, 만두, 칼국수, 버거, 피자, 정식, 대기번호, 음료, 매장식사, 볶음밥,
      탕수육, 순대, 곱창, 족발, 초밥, 파스타, 샐러드, 에이드, 인분, 사리`,
    transport: '휘발유, 경유, 승차, 하차, 요금, 차량번호, 통행료',
    shopping: '티셔츠, 바지, 양말, 신발, 의류, 화장품, 도서, 건전지, 케이블',
    health: '조제, 의약품',
  },
};
