"""The plants that the demo informants talk about. The uses are illustrative, not advice."""

from dataclasses import dataclass

from dev.received_data.photos import PlantAppearance


@dataclass(frozen=True)
class DemoPlant:
    local_names: tuple[str, ...]
    scientific_name: str
    appearance: PlantAppearance
    notes_by_category: dict[str, str]
    """Keyed by the English label of a use category. The first is the main use."""


# Ordered from the most cited to the least.
DEMO_PLANTS = [
    DemoPlant(
        ("Hierba santa", "hierba santa", "Hoja santa"),
        "Piper auritum",
        PlantAppearance("#7DB560", 0.36),
        {
            "Medicines": "Las hojas en baño para bajar la fiebre.",
            "Food": "Envuelve tamales y da sabor al mole verde.",
        },
    ),
    DemoPlant(
        ("Saúco", "Sauco"),
        "Sambucus canadensis",
        PlantAppearance("#A3C26A", 0.2, "#F7EFC8"),
        {
            "Medicines": "La flor en té por la noche, para la tos.",
            "Food": "Con el fruto maduro se hace dulce.",
        },
    ),
    DemoPlant(
        ("Ruda",),
        "Ruta chalepensis",
        PlantAppearance("#BCCB85", 0.24, "#F2C14E"),
        {
            "Social uses": "Se usa en limpias contra el mal de ojo.",
            "Medicines": "Macerada en mezcal, para el dolor de oído.",
        },
    ),
    DemoPlant(
        ("Poleo", "Hierba de borracho"),
        "Clinopodium macrostemum",
        PlantAppearance("#6FB38A", 0.22, "#F08A3C"),
        {
            "Medicines": "En té, para el estómago.",
            "Social uses": "Se reparte en ramos en las bodas.",
            "Food": "Se toma como té en el desayuno.",
        },
    ),
    DemoPlant(
        ("Epazote",),
        "Dysphania ambrosioides",
        PlantAppearance("#86B85A", 0.15),
        {
            "Food": "Va en los frijoles y las quesadillas.",
            "Medicines": "En ayunas, contra las lombrices.",
        },
    ),
    DemoPlant(
        ("Árnica", "Arnica"),
        "Heterotheca inuloides",
        PlantAppearance("#8FAF6B", 0.18, "#F6D04D"),
        {"Medicines": "En fomentos calientes sobre los golpes."},
    ),
    DemoPlant(
        ("Encino",),
        "Quercus crassifolia",
        PlantAppearance("#5E9B62", 0.3),
        {
            "Fuels": "Da la mejor leña y buen carbón.",
            "Materials": "Para horcones y mangos de herramienta.",
            "Medicines": "La corteza hervida afirma los dientes.",
        },
    ),
    DemoPlant(
        ("Ocote",),
        "Pinus oaxacana",
        PlantAppearance("#6DAA7C", 0.07),
        {
            "Fuels": "Las rajas sirven para prender el fogón.",
            "Materials": "Tablas y vigas para la casa.",
        },
    ),
    DemoPlant(
        ("Pericón",),
        "Tagetes lucida",
        PlantAppearance("#7FB069", 0.13, "#F2A93B"),
        {
            "Medicines": "En té, para el cólico.",
            "Social uses": "Se ponen cruces en la puerta en septiembre.",
            "Food": "Se hierve con los elotes.",
        },
    ),
    DemoPlant(
        ("Guaje",),
        "Leucaena esculenta",
        PlantAppearance("#93C47D", 0.17, "#D9534A"),
        {
            "Food": "Las semillas tiernas van en salsa.",
            "Animal food": "Los chivos comen las hojas en secas.",
            "Fuels": "Las ramas secas sirven de leña.",
        },
    ),
    DemoPlant(
        ("Chamizo",),
        "Barkleyanthus salicifolius",
        PlantAppearance("#9CBF73", 0.11, "#F6D04D"),
        {
            "Medicines": "Con las ramas se ramea en el temazcal.",
            "Materials": "Se hacen escobas para el horno.",
        },
    ),
    DemoPlant(
        ("Malva",),
        "Malva parviflora",
        PlantAppearance("#62B08F", 0.4, "#E88BB1"),
        {
            "Medicines": "Para lavar heridas y desinflamar.",
            "Animal food": "Se les da a los guajolotes.",
        },
    ),
]
