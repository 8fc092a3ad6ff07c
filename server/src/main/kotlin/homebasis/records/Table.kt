package homebasis.records

import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.PropertyNamingStrategies.SnakeCaseStrategy
import homebasis.http.json

/** Generated from the app's zod schemas by `npm run schema`. */
val ROW_SCHEMAS: JsonNode = ColumnMapping::class.java.getResourceAsStream("/row-schemas.json").use(json::readTree)

/** Maps each property of a JSON Schema to the column with the same name in snake case. */
class ColumnMapping(val schema: JsonNode, excludedField: String? = null) {
    val columnsByField: Map<String, String> =
        schema["properties"].fieldNames().asSequence().filter { it != excludedField }.associateWith(::toSnakeCase)
}

/** Child rows with a table of their own. The API nests them in the parent's [field], and replaces them with it. */
class ChildTable(val field: String, val parentColumn: String, parentSchema: JsonNode) {
    val sqlName: String = toSnakeCase(field)
    val columns: ColumnMapping = ColumnMapping(parentSchema["properties"][field]["items"])
}

/** The tables that sync with a property. */
enum class Table(val jsonName: String, childField: String? = null, childParentColumn: String = "") {
    PROPERTIES("properties", "closingCosts", "property_id"),
    EXPENSES("expenses"),
    ADJUSTMENTS("adjustments"),
    PROJECTS("projects"),
    DOCUMENTS("documents"),
    SALE_ESTIMATES("saleEstimates", "sellingExpenses", "sale_estimate_id"),
    CONFLICTS("conflicts"),
    ;

    val sqlName: String = toSnakeCase(jsonName)
    val columns: ColumnMapping = ColumnMapping(ROW_SCHEMAS[jsonName], excludedField = childField)
    val childTable: ChildTable? = childField?.let { ChildTable(it, childParentColumn, columns.schema) }

    companion object {
        fun findByJsonName(jsonName: String?): Table? = entries.find { it.jsonName == jsonName }
    }
}

private fun toSnakeCase(name: String): String = SnakeCaseStrategy.INSTANCE.translate(name)
