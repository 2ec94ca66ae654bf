import type { CategoryLexicon } from './category-lexicon';

export const PORTUGUESE: CategoryLexicon = {
  merchants: {
    groceries: `supermercado*, mercearia, padaria, açougue, talho, hortifruti, atacadista, atacado, minimercado,
      panificadora`,
    dining: `café, restaurante, lanchonete, churrascaria, pastelaria, cervejaria, pizzaria, confeitaria, lanches,
      almoço, jantar, restauração, snack bar, tasca, boteco, hamburgueria, sorveteria`,
    transport: `posto, auto posto, combustível, combustíveis, estacionamento, pedágio, portagem, metropolitano,
      comboios`,
    travel: 'pousada, hospedagem, passagem aérea',
    shopping: 'livraria, calçados, roupas, ferragens, magazine',
    health: 'farmácia, drogaria*',
    housing: 'aluguel, condomínio',
    utilities: 'energia, conta de luz',
    office: 'papelaria, correios, ctt',
    education: 'escola, faculdade',
    fees: 'tarifa bancária, anuidade, iof',
    taxes: 'iptu, ipva, darf',
    salary: 'salário, ordenado',
    interest: 'juros, rendimento*',
  },
  items: {
    groceries: `leite, pão, ovos, queijo, iogurte, manteiga, arroz, feijão, azeite, legumes, laticínios, biscoito,
      frango, carne, presunto, banana, maçã, tomate, cebola, batata, açúcar, óleo, farinha, macarrão, detergente,
      sabão, sacola, saco`,
    dining: `garçom, gorjeta, refeição, cerveja, chopp, suco, refrigerante, prato, sobremesa, couvert, mesa, comanda,
      bebida*, lanche, pastel, coxinha, porção, picanha, bifana, imperial, self service`,
    transport: 'etanol, bilhete, ônibus, gasolina, gasóleo, bico, placa',
    travel: 'diária*, hóspede',
  },
};
