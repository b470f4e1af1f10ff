export const portuguese = {
  countries: 'PT BR AO MZ',
  spellings: [
    [/(?<=.{2})cao$/, 'ção'],
    [/(?<=.{2})coes$/, 'ções'],
    [/(?<=.{3})ao$/, 'ão'],
    [/(?<=.{3})aes$/, 'ães'],
  ],
  words: {
    given: `
      adriana adriano afonso alberto alex alexandre aline amanda ana anabela anderson andreia
      andré armando artur augusto álvaro ângela ângelo beatriz bernardo bruna caio camila carla
      carlos carolina catarina cátia célia césar cláudia cláudio cleber cristiane cristiano
      cristina daniel daniela denise débora diogo duarte edson eduardo elaine eliane elisabete
      emerson everton fabiana fabiano fabrício fábio fátima felipe fernanda fernando filipa filipe
      flávia flávio francisco gabriel gilberto gilson gonçalo guilherme gustavo helder helena
      henrique hélio hugo inês isabel jefferson joana joaquim joão jorge josé juliana juliano
      júlio larissa leandro leonardo letícia luana luciana luciano luiz luísa lúcia lúcio manuel
      manuela marcelo marcos margarida mariana marília mateus matheus maurício mauro márcia márcio
      mário miguel mônica murilo nelson nuno osvaldo otávio patrícia paula paulo pedro priscila
      rafael raquel reinaldo renan renata renato ricardo roberto robson rodrigo rogério ronaldo
      rosana rosângela rui sandra sebastião sérgio simone sílvia sílvio sónia susana tatiane tânia
      teresa thiago tiago tomás valéria valter vanessa vasco vânia vera vinícius vitor vitória
      viviane wagner wellington wilson`,
    surname: `
      abreu albuquerque almeida alves amaral amorim andrade antunes araújo assunção azevedo
      barbosa barros batista borges braga brandão brito camargo campos cardoso carneiro carvalho
      cavalcante coelho conceição correia cunha dias esteves faria farias fernandes ferreira
      figueiredo filho fonseca freitas gomes gonçalves guimarães henriques júnior leão leite lima
      lopes lourenço macedo machado magalhães marques martins matos medeiros melo mendes mendonça
      monteiro moraes morais moreira mota moura nascimento neto neves nogueira nunes oliveira
      pacheco paixão pereira pinheiro pinto pires ramos reis rezende ribeiro rocha rodrigues sá
      sampaio simões siqueira soares sousa souza tavares teixeira vasconcelos vaz viana vieira`,
    role: `
      administradora advogada advogado analista angariador arquitecta arquitecto arquiteta
      arquiteto assessor assessora assistente auxiliar cabeleireira cabeleireiro chefe cirurgiã
      cirurgião cofundador comprador compradora consultor consultora contabilista contador
      contadora coordenador coordenadora corretor corretora dentista desenvolvedor
      designer_gráfico direcção direção diretor diretora docente eletricista encarregado
      enfermeira engenheira engenheiro especialista estagiário esteticista executiva executivo
      farmacêutica farmacêutico fisioterapeuta fotógrafo fundador fundadora gerente gerência
      gestor gestora instrutor investigador investigadora jornalista líder mecânico mediador
      médica médico motorista nutricionista orçamentista pedreiro pesquisador presidente
      professora programador projetista promotor promotora proprietária proprietário psicóloga
      representante responsável secretária solicitador solicitadora sócia sócio sócio_gerente
      superintendente supervisora taxista terapeuta técnica técnico vendedor vendedora veterinária
      veterinário`,
    rank: 'autorizado executivo geral nacional pleno',
    function: `
      administração administrativa administrativo área atendimento clientes comercial compras
      comunicação contas desenvolvimento engenharia exportação financeira financeiro gestão
      humanos jurídico logística manutenção negócios operações planeamento planejamento pós_venda
      produção produto produtos projectos projetos qualidade recursos relações segurança
      suprimentos vendas`,
    unit: 'departamento divisão faculdade filial sede setor unidade',
    organisation: `
      advogados agência associação associados ateliê barbearia carpintaria câmara churrascaria
      clínica colégio comércio companhia construtora consultoria consultório cooperativa
      distribuidora editora empresa escola escritório farmácia fábrica filhos fundação gráfica
      grupo imobiliária indústria indústrias irmãos laboratório lanchonete livraria loja
      marcenaria mercado metalúrgica município oficina óptica ótica padaria papelaria pastelaria
      pizzaria politécnico pousada prefeitura restaurante salão serralharia sindicato sociedade
      soluções supermercado transportadora universidade`,
    trade: `
      advocacia alimentos arquitectura arquitetura auto_peças automação automóveis beleza brindes
      calçados climatização componentes comunicações confecções construção construções
      contabilidade decoração decorações digitais electrónica eletrônica eléctrica elétrica
      embalagens energia engenheiros equipamentos estética eventos ferramentas imobiliário imóveis
      industriais informática instalações limpeza madeiras manutenções materiais máquinas mecânica
      mediação moldes móveis odontologia peças plásticos publicidade química refrigeração
      representações saúde seguros serviços sistemas tecnologia tecnologias têxtil tintas
      transportes turismo usinagem veículos viagens vidros`,
    patter: `
      aceitamos aqui atendemos chamada desde domingo encomendas entrega fazemos grátis horário
      mais melhor nossa nosso orçamento orçamentos para sábado segunda sempre seu sexta sua tudo
      venha você`,
    street: `
      alameda apartado avenida bairro caixa_postal cep distrito_industrial estrada
      parque_industrial praça praceta rodovia rua travessa zona_industrial`,
    landmark: `
      andar bloco centro conj conjunto dto edifício esq jardim largo lote piso quadra rod sala
      vila`,
    connector: 'da das dos em',
    place: `
      angola aveiro belo_horizonte brasil brasília campinas caxias coimbra curitiba faro
      florianópolis fortaleza funchal goiânia guarulhos joinville leiria lisboa lisbon londrina
      luanda manaus matosinhos minas_gerais oeiras paraná porto porto_alegre portugal recife
      ribeirão rio_de_janeiro rio_grande santa_catarina santo_andré são_bernardo são_caetano
      são_josé são_paulo setúbal sintra sorocaba viseu`,
  },
};
