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
      adriana adriano afonso alexandre aline álvaro anderson andré andreia ângela ângelo beatriz
      bernardo bruna caio camila carolina catarina cátia célia césar cláudia cláudio cleber
      cristiane cristiano daniela débora diogo duarte edson elaine eliane emerson everton fabiana
      fabiano fábio fabrício fátima fernanda filipa filipe flávia flávio gilberto gilson gonçalo
      guilherme helder helena hélio henrique inês jefferson joana joão joaquim josé juliana
      juliano júlio larissa leandro leonardo letícia lúcia luciana luciano lúcio luísa luiz
      manuela márcia márcio margarida mariana marília mário mateus matheus maurício mauro mônica
      murilo nelson nuno osvaldo otávio patrícia paulo priscila raquel reinaldo renan renato
      robson rogério ronaldo rui sebastião sérgio sílvia sílvio sónia susana tânia tatiane thiago
      tiago tomás valter vânia vasco vera vinícius vitor vitória wagner wellington wilson`,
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
      administradora advogada advogado analista arquiteta arquiteto assessor assessora assistente
      auxiliar chefe comprador compradora consultor consultora contabilista coordenador
      coordenadora corretor corretora dentista desenvolvedor direção direcção diretor diretora
      encarregado enfermeira engenheira engenheiro especialista estagiário executiva executivo
      fisioterapeuta fotógrafo fundador gerência gerente gestor gestora líder médica médico
      nutricionista presidente professora programador proprietária proprietário psicóloga
      representante responsável secretária sócia sócio superintendente supervisora técnica técnico
      vendedor vendedora`,
    rank: 'autorizado executivo geral nacional pleno',
    function: `
      administração administrativa administrativo área atendimento clientes comercial compras
      comunicação contas desenvolvimento engenharia exportação financeira financeiro gestão
      humanos jurídico logística manutenção negócios operações planeamento planejamento pós_venda
      produção produto produtos projectos projetos qualidade recursos relações segurança
      suprimentos vendas`,
    unit: 'departamento divisão faculdade filial sede setor unidade',
    organisation: `
      advogados agência associação associados câmara clínica comércio companhia construtora
      consultoria distribuidora editora empresa escola escritório fábrica farmácia filhos fundação
      gráfica grupo imobiliária indústria indústrias irmãos laboratório loja metalúrgica oficina
      padaria restaurante sociedade soluções transportadora universidade`,
    trade: `
      alimentos automação automóveis brindes componentes construção construções contabilidade
      eléctrica electrónica elétrica eletrônica embalagens energia equipamentos ferramentas
      imóveis informática máquinas materiais mecânica mediação moldes móveis peças plásticos
      publicidade química representações saúde seguros serviços sistemas tecnologia tecnologias
      têxtil transportes turismo veículos viagens`,
    patter: 'mais melhor nossa nosso para sempre seu sua você',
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
