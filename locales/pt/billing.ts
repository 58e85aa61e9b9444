export default {
  plan: 'O seu plano',
  free: 'Gratuito',
  monthly: '{{amount}} por mês',
  inUse: 'Em uso',
  included: 'Sem custos',
  further: 'Cada propriedade adicional',
  rule: 'No início de cada mês é emitida uma fatura pelas propriedades que tiver nessa data. As arquivadas não contam.',
  invoices: 'Faturas',
  invoice: 'N.º {{number}} · {{amount}}',
  paid: 'Paga',
  due: 'Por pagar',
  empty: {
    title: 'Sem faturas',
    message: 'Não há nada a pagar. Se houver faturas, aparecem aqui.',
  },
};
