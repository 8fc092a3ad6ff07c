package homebasis.records

import com.fasterxml.jackson.databind.JsonNode
import com.networknt.schema.Error
import com.networknt.schema.SchemaRegistry
import com.networknt.schema.SpecificationVersion
import jakarta.inject.Singleton

/** What is wrong with a row. The field is a path, like `closingCosts.0.amountCents`. */
data class Fault(val field: String, val message: String)

fun fieldFault(field: String, problem: String): Fault = Fault(field, "The server refused this: $field $problem.")

@Singleton
class RowValidator {
    private val registry = SchemaRegistry.withDefaultDialect(SpecificationVersion.DRAFT_2020_12)
    private val schemas = ROW_SCHEMAS.properties().associate { (name, schema) ->
        name to registry.getSchema(schema).apply { initializeValidators() }
    }

    /** Checks shape and range against one of the schemas in row-schemas.json. */
    fun faultIn(schemaName: String, row: JsonNode): Fault? {
        if (!row.isObject) return fieldFault("row", "must be an object")
        val errors = schemas.getValue(schemaName).validate(row)
        // Where a value may take several shapes, each one fails. The shape that was meant is the one whose constants
        // match, and the deepest error says the most.
        val otherShapes = errors.filter { it.keyword == "const" }.map { it.evaluationPath.parent.parent.parent }
        val telling = errors.filter { error -> otherShapes.none(error.evaluationPath::startsWith) }
            .ifEmpty { errors.filter { it.keyword == "const" } }
            .maxByOrNull { pathOf(it).size }
        return telling?.let { fieldFault(pathOf(it).joinToString("."), problemOf(it)) }
            ?: unstorablePath(row)?.let { fieldFault(it.joinToString("."), "holds a value that cannot be stored") }
    }

    private fun pathOf(error: Error): List<Any> =
        List(error.instanceLocation.nameCount, error.instanceLocation::getElement) + listOfNotNull(error.property)

    private fun problemOf(error: Error): String = when (error.keyword) {
        "required" -> "is missing"
        "additionalProperties" -> "is not a field that it knows"
        "minLength" -> "is empty"
        "maxLength", "maxItems" -> "is too long"
        "minimum", "maximum" -> "is out of range"
        else -> "is not valid"
    }

    /** JSON can say what PostgreSQL cannot hold: a NUL, half an emoji, the year zero. */
    private fun unstorablePath(node: JsonNode): List<Any>? = when {
        node.isTextual -> emptyList<Any>().takeUnless { isStorable(node.textValue()) }

        node.isArray -> node.withIndex().firstNotNullOfOrNull { (index, item) ->
            unstorablePath(item)?.let { listOf(index) + it }
        }

        else -> node.properties().firstNotNullOfOrNull { (name, value) ->
            val yearZero = isInstant(name) && value.asText().startsWith("0000")
            if (yearZero || !isStorable(name)) listOf(name) else unstorablePath(value)?.let { listOf(name) + it }
        }
    }

    private fun isStorable(text: String): Boolean =
        '\u0000' !in text && (text.none(Char::isSurrogate) || Charsets.UTF_8.newEncoder().canEncode(text))
}
