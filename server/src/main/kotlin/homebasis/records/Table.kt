package homebasis.records

import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.PropertyNamingStrategies.SnakeCaseStrategy
import homebasis.http.json

/** Written by `npm run schema` from the app's own schemas. */
val ROW_SCHEMAS: JsonNode = Shape::class.java.getResourceAsStream("/row-schemas.json").use(json::readTree)

/** The fields that a JSON Schema names, each of which has a column of the same name in snake case. */
class Shape(val schema: JsonNode, except: String? = null) {
    val columnsByField: Map<String, String> =
        schema["properties"].fieldNames().asSequence().filter { it != except }.associateWith(::snakeCase)
}

/** Lines that have a table of their own, but travel in a list inside their parent and are replaced with it. */
class Lines(val field: String, val parentColumn: String, parentSchema: JsonNode) {
    val sqlName: String = snakeCase(field)
    val shape: Shape = Shape(parentSchema["properties"][field]["items"])
}

/** The tables that sync with a property. */
enum class Table(val jsonName: String, linesField: String? = null, linesParentColumn: String = "") {
    PROPERTIES("properties", "closingCosts", "property_id"),
    EXPENSES("expenses"),
    ADJUSTMENTS("adjustments"),
    PROJECTS("projects"),
    DOCUMENTS("documents"),
    SALE_ESTIMATES("saleEstimates", "sellingExpenses", "sale_estimate_id"),
    CONFLICTS("conflicts"),
    ;

    val sqlName: String = snakeCase(jsonName)
    val shape: Shape = Shape(ROW_SCHEMAS[jsonName], except = linesField)
    val lines: Lines? = linesField?.let { Lines(it, linesParentColumn, shape.schema) }

    companion object {
        fun named(jsonName: String?): Table? = entries.find { it.jsonName == jsonName }
    }
}

private fun snakeCase(name: String): String = SnakeCaseStrategy.INSTANCE.translate(name)
