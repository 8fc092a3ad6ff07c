package homebasis.http

import homebasis.support.OpenApi
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldContainExactlyInAnyOrder

class OpenApiTest : FunSpec({
    // ApiClient checks the requests and responses of every other spec against the document.
    test("openapi.yaml documents exactly the server's routes") {
        OpenApi.operations.keys shouldContainExactlyInAnyOrder sharedServer.listRoutes()
    }
})
