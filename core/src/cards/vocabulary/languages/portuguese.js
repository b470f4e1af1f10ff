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
      ademir adilson adriana adriano afonso alberto alessandra alex alexandre aline álvaro amanda
      ana anabela anderson andré andreia ângela ângelo armando artur augusto beatriz bernardo
      bruna caio camila carla carlos carolina catarina cátia célia césar cláudia cláudio cleber
      cleiton cristiane cristiano cristina daniel daniela débora denise diogo duarte edilson edson
      eduardo elaine eliane elisabete emerson evandro everton fabiana fabiano fábio fabrício
      fátima felipe fernanda fernando filipa filipe flávia flávio francisco gabriel geraldo
      gilberto gilson gisele gonçalo graça guilherme gustavo heitor helder helena hélio henrique
      hugo inês isabel ivo jair jefferson joana joão joaquim jorge josé josué juliana juliano
      júlio larissa leandro leonardo letícia luana lúcia luciana luciano lúcio luísa luiz
      manuel manuela marcelo márcia márcio marcos margarida mariana marília mário marisa mateus
      matheus maurício mauro miguel moacir mônica murilo nelson nilson nuno odair osvaldo otávio
      patrícia paula paulo pedro priscila rafael raquel reinaldo renan renata renato ricardo
      roberto robson rodrigo rogério ronaldo rosa rosana rosângela rui rute sandra sebastião
      sérgio sílvia sílvio simone sónia sueli susana tânia tatiane teresa thaís thiago tiago tomás
      valdir valéria valter vanderlei vanessa vânia vasco vera vinícius vitor vitória viviane
      wagner wellington wilson`,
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
      administradora advogada advogado agrônomo agrónomo analista angariador arquitecta arquitecto
      arquiteta arquiteto assessor assessora assistente auditor auditora auxiliar bibliotecária
      bióloga biólogo cabeleireira cabeleireiro chefe cirurgiã cirurgião cofundador comprador
      compradora conselheiro consultor consultora contabilista contador contadora coordenador
      coordenadora corretor corretora delegada delegado dentista desenvolvedor designer_gráfico
      despachante direção direcção diretor diretora docente educadora eletricista empresária
      empresário encarregado enfermeira engenheira engenheiro especialista estagiária estagiário
      esteticista executiva executivo farmacêutica farmacêutico fisioterapeuta fonoaudióloga
      fotógrafa fotógrafo fundador fundadora gerência gerente gestor gestora guia instrutor
      investigador investigadora jornalista líder manicure maquiadora massagista massoterapeuta
      mecânico mediador médica médico motorista notária nutricionista operador orçamentista
      pedagoga pedreiro perito pesquisador pesquisadora pintor presidente professora programador
      projetista promotor promotora proprietária proprietário psicanalista psicóloga psicólogo
      recepcionista reitor representante responsável secretária secretário sócia sócio
      sócio_gerente solicitador solicitadora superintendente supervisora taxista técnica
      técnica_superior técnico técnico_superior terapeuta tradutor tradutora vendedor vendedora
      vereador vereadora veterinária veterinário`,
    rank: 'adjunta associada autorizado auxiliar executivo geral nacional pleno',
    function: `
      administração administrativa administrativo área atendimento clientes comercial compras
      comunicação contas desenvolvimento engenharia exportação financeira financeiro gestão
      humanos jurídico logística manutenção negócios operações planeamento planejamento pós_venda
      produção produto produtos projectos projetos qualidade recursos relações segurança
      suprimentos vendas`,
    unit: 'departamento divisão faculdade filial sede setor unidade',
    organisation: `
      academia açougue adega advogados agência armazém associação associados ateliê banco
      barbearia borracharia cafetaria câmara cantinho carpintaria cervejaria churrascaria clínica
      colégio comércio companhia confeitaria conselho construtora consultoria consultório
      cooperativa distribuidora drogaria editora empresa escola escritório espaço fábrica farmácia
      federação filhos floricultura florista fundação funilaria gabinete governo gráfica grupo
      hamburgueria imobiliária indústria indústrias instituto irmãos joalharia laboratório
      lanchonete lavandaria lavanderia livraria loja marcenaria marisqueira mercado mercearia
      metalúrgica ministério município oficina óptica ótica ourivesaria padaria papelaria
      pastelaria pizzaria politécnico pousada prefeitura quinta restaurante salão sapataria
      serralharia serralheria sindicato sociedade soluções sorveteria supermercado talho tasca
      transportadora universidade vidraçaria`,
    trade: `
      acessórios advocacia alimentos arquitectura arquitetura assistência auto_peças automação
      automóveis bebidas beleza bolos brindes calçados climatização componentes comunicações
      confecções conserto consertos construção construções contabilidade cosméticos cozinha
      decoração decorações digitais doces eléctrica electrónica elétrica eletrônica embalagens
      energia engenheiros equipamentos estética estofados eventos ferramentas festas fotografia
      imobiliário imóveis industriais informática instalações lanches limpeza madeiras manutenções
      máquinas materiais mecânica mediação moda moldes móveis odontologia ortodontia peças pintura
      plásticos pneus presentes publicidade química reformas refrigeração reparação reparações
      representações roupas salgados saúde seguros serviços sistemas tecnologia tecnologias têxtil
      tintas transportes turismo usinagem veículos viagens vidros`,
    patter: `
      aberto aceitamos aqui atendemos chamada desde disk domingo encerra encomendas entrega
      entregas fazemos feira grátis horário mais melhor nossa nosso orçamento orçamentos para
      promoção sábado segunda sempre seu sexta sua tudo venha você`,
    street: `
      alameda apartado avenida bairro caixa_postal centro_comercial centro_empresarial cep
      distrito_industrial estrada parque_industrial praça praceta rodovia rua travessa
      zona_industrial`,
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
